import { forgetExpiredCodes } from '@/backend/services/account/codes';
import { forgetOldQrSessions } from '@/backend/services/account/qrLogin';
import { endIdleSignIns } from '@/backend/services/account/signIns';
import { forgetOldEventHistory } from '@/backend/services/calendar/mail/history';
import { mailAfterQuietHours } from '@/backend/services/calendar/mail/quietHours';
import { forgetExpiredInvitations } from '@/backend/services/company/invitations';
import { sweepFiles } from '@/backend/services/files/erasing';
import { advanceSearchIndex, INDEX_EVERY_MS } from '@/backend/services/search/indexing';
import { eraseDeletedContacts } from '@/backend/services/contacts/removal';
import { mailUnreadMessages } from '@/backend/services/notifications/unreadMail';
import { HOUR, MINUTE } from '@/constants/time';
import type { Job } from './scheduler';

export const jobs: Job[] = [
  { name: 'sweep-files', everyMs: HOUR, run: sweepFiles },
  { name: 'index-messages', everyMs: INDEX_EVERY_MS, run: advanceSearchIndex },
  { name: 'mail-unread', everyMs: MINUTE, run: mailUnreadMessages },
  { name: 'mail-after-quiet-hours', everyMs: MINUTE, run: mailAfterQuietHours },
  {
    name: 'forget-expired',
    everyMs: HOUR,
    async run(context) {
      await forgetExpiredCodes(context);
      await forgetExpiredInvitations(context);
      await forgetOldQrSessions(context);
      await forgetOldEventHistory(context);
      await endIdleSignIns(context);
      await eraseDeletedContacts(context);
    },
  },
];
