import { createTransport } from 'nodemailer';
import { SECOND } from '@/constants/time';

export type Mail = {
  to: string;
  subject: string;
  text: string;
  attachments?: { filename: string; contentType: string; content: string }[];
};

export type Mailer = {
  /** Resolves once the mail server has taken the mail. */
  send(mail: Mail): Promise<void>;
};

const TIMEOUT_MS = 5 * SECOND;

/** A mail server's refusal can quote the subject, where a code stands, so only its number is passed on. */
function failWithoutReply(error: Error & { responseCode?: number }): never {
  throw error.responseCode ? new Error(`The mail server answered ${error.responseCode}`) : error;
}

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: 2 * TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ from, ...mail }).catch(failWithoutReply);
    },
  };
}
