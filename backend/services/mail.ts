import { I18n } from 'i18n-js';
import type { Mail } from '@/backend/adapters/mailer';
import type { Language } from '@/constants/translations/bilingual';
import { mailTexts, type MailTextKey } from '@/constants/translations/mail';
import { fillPlaceholders, type TextValues } from '@/domain/placeholders';
import type { ServiceContext } from './context';
import { Refusal } from './refusal';

const i18n = new I18n({ en: mailTexts('en'), ko: mailTexts('ko') });
i18n.interpolate = fillPlaceholders;

type TemplateOf<Key> = Key extends `${infer Name}.subject` ? Name : never;
type MailTemplate = TemplateOf<MailTextKey>;

export const mailText = (language: Language, key: MailTextKey, values?: TextValues) =>
  i18n.t(key, { ...values, locale: language });

export const composeMail = (to: string, language: Language, template: MailTemplate, values: TextValues): Mail => ({
  to,
  subject: mailText(language, `${template}.subject`, values),
  text: mailText(language, `${template}.text`, values),
});

/** Sends at once. Nothing is queued, so a failure goes back to the caller, who can try again. */
export async function sendMail({ mailer, log }: ServiceContext, mail: Mail) {
  try {
    await mailer.send(mail);
  } catch (error) {
    log.warn({ err: error }, 'The mail server did not take a mail');
    throw new Refusal('SERVICE_UNAVAILABLE', 'mail_failed');
  }
}
