import type { Mail } from '@/backend/adapters/mailer';
import type { Language } from '@/constants/translations/bilingual';
import { eventPath } from '@/domain/calendar/paths';
import { composeMail, mailText } from '../../mail';
import type { Recipient } from '../../notifications/settings';
import { writeMessage, type Party } from '../ics/write';
import type { EventRow } from '../series/series';
import { nameOfSubject, type Notice } from './notices';

// The 24-hour clock, as on the screens.
const DAY_AND_TIME = { dateStyle: 'full', timeStyle: 'short', hourCycle: 'h23' } as const;

function describeTime({ allDay, start, end, timeZone, repetition }: EventRow, language: Language) {
  const when = allDay
    ? new Intl.DateTimeFormat(language, { dateStyle: 'full', timeZone: 'UTC' }).formatRange(start, end - 1)
    : `${new Intl.DateTimeFormat(language, { ...DAY_AND_TIME, timeZone }).formatRange(start, end)} (${timeZone})`;
  return repetition ? mailText(language, 'calendar.andLater', { when }) : when;
}

/** A message may speak of one UID only, so a series that was cut in two takes a file for each part. */
function filesFor({ kind, rows, earlierRows, version }: Notice, organizer: Party, attendee: Party) {
  const file = (filename: string, method: 'REQUEST' | 'CANCEL', content: EventRow[]) => ({
    filename,
    contentType: `text/calendar; charset=utf-8; method=${method}`,
    content: writeMessage(content, { method, version, organizer, attendee }),
  });
  const isCancelled = kind === 'cancellation';
  if (earlierRows.length === 0) return [file('event.ics', isCancelled ? 'CANCEL' : 'REQUEST', rows)];
  return [...(isCancelled ? [] : [file('event.ics', 'REQUEST', rows)]), file('earlier.ics', 'REQUEST', earlierRows)];
}

function withoutWords(notice: Notice, language: Language): Notice {
  const title = mailText(language, 'notifications.hiddenTitle');
  const blank = (row: EventRow) => ({ ...row, title, location: null, notes: null });
  const { subject, rows, earlierRows } = notice;
  return { ...notice, subject: blank(subject), rows: rows.map(blank), earlierRows: earlierRows.map(blank) };
}

export function composeNotice(news: Notice, sender: Party, recipient: Recipient, site: string): Mail {
  const { email, language, settings } = recipient;
  const notice = settings.showText ? news : withoutWords(news, language);
  const { subject } = notice;
  const mail = composeMail(email, language, `calendar.${notice.kind}`, {
    title: subject.title,
    sender: sender.displayName,
    senderEmail: sender.email,
    summary: [subject.title, describeTime(subject, language), subject.location].filter(Boolean).join('\n'),
    link: site + eventPath(nameOfSubject(notice)),
  });
  return { ...mail, attachments: filesFor(notice, sender, recipient) };
}
