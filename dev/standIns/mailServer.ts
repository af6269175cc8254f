import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export type ReceivedMail = Email & { recipient: string };

/** A real SMTP server on this machine, which passes nothing on. */
export async function startMailServer(onMail?: (mail: ReceivedMail) => void) {
  const received: ReceivedMail[] = [];

  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { envelope }, done) {
      const email = await PostalMime.parse(await buffer(stream));
      for (const { address } of envelope.rcptTo) {
        const mail = { ...email, recipient: address };
        received.push(mail);
        onMail?.(mail);
      }
      done();
    },
  });
  // A sender that is killed drops its connection.
  smtp.on('error', () => {});
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  const mailTo = (address: string) => received.filter((mail) => mail.recipient === address);
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    mailTo,
    latestCode: (address: string) => /\b\d{6}\b/.exec(mailTo(address).at(-1)?.subject ?? '')?.[0],
    close: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}

export type MailServer = Awaited<ReturnType<typeof startMailServer>>;
