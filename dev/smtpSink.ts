import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import PostalMime, { type Email } from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export type ReceivedMail = Email & { recipients: string[] };

export interface SmtpSink {
  /** The settings that point a server at it. */
  env: { SMTP_URL: string; MAIL_FROM: string };
  close(): Promise<void>;
}

/** An SMTP server on loopback that hands each mail to `onMail` and delivers none. */
export async function startSmtpSink({ port = 0, onMail }: { port?: number; onMail(mail: ReceivedMail): unknown }): Promise<SmtpSink> {
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, { envelope }, done) {
      buffer(stream)
        .then(raw => PostalMime.parse(raw))
        .then(mail => onMail({ ...mail, recipients: envelope.rcptTo.map(({ address }) => address) }))
        .then(() => done(), done);
    },
  });
  // A sender that hangs up in mid-mail would otherwise end the process.
  smtp.on('error', () => undefined);
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  return {
    env: { SMTP_URL: `smtp://127.0.0.1:${(smtp.server.address() as AddressInfo).port}`, MAIL_FROM: 'Pumpside <till@pumpside.example>' },
    close: () => new Promise(resolve => smtp.close(() => resolve())),
  };
}

export function describeMail({ recipients, subject, text = '', attachments }: ReceivedMail): string {
  const lines = [...text.trimEnd().split('\n'), ...attachments.map(({ filename }) => `Attached: ${filename}`)];
  return [`Mail to ${recipients.join(', ')}: ${subject}`, ...lines.map(line => `  | ${line}`)].join('\n');
}
