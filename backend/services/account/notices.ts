import type { TextValues } from '@/domain/placeholders';
import type { User } from '@/types/account';
import type { ServiceContext } from '../context';
import { composeMail, sendMail } from '../mail';

type Notice = 'qrSignIn' | 'passwordChanged' | 'emailChanged';

/** Tells the owner of something that is already done, so the call neither waits for the mail nor fails with it. */
export function mailNotice(
  context: ServiceContext,
  { email, language }: Pick<User, 'email' | 'language'>,
  notice: Notice,
  values?: TextValues,
) {
  const mail = composeMail(email, language, `account.${notice}`, { ...values, site: context.settings.PUBLIC_URL });
  sendMail(context, mail).catch(() => {
    // `sendMail` has logged it.
  });
}
