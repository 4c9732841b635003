import type { FastifyBaseLogger } from 'fastify';
import { createTransport } from 'nodemailer';
import { HttpError } from '../http/errors';
import type { Settings } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html?: string;
  attachments?: { filename: string; content: string; contentType: string }[];
}

export interface MailDeps {
  settings: Pick<Settings, 'SMTP_URL' | 'MAIL_FROM'>;
  log: Pick<FastifyBaseLogger, 'warn'>;
}

/** Shorter than a till waits, so that it hears why the mail failed. */
const PATIENCE_MS = 10_000;

export function requireSmtpUrl({ SMTP_URL }: MailDeps['settings']): string {
  if (!SMTP_URL) throw new HttpError(409, 'mailNotSetUp', 'This server is not set up to send mail.');
  return SMTP_URL;
}

/** Resolves once the SMTP server has taken the mail, so never call it inside a transaction. */
export async function sendMail({ settings, log }: MailDeps, mail: Mail): Promise<void> {
  const url = requireSmtpUrl(settings);
  const transport = createTransport({
    url,
    // The mail account's password never travels in the clear.
    requireTLS: new URL(url).password !== '',
    dnsTimeout: PATIENCE_MS,
    connectionTimeout: PATIENCE_MS,
    greetingTimeout: PATIENCE_MS,
    socketTimeout: PATIENCE_MS,
    disableFileAccess: true,
    disableUrlAccess: true,
  });
  await transport.sendMail({ ...mail, from: settings.MAIL_FROM }).catch(({ code, command, responseCode }) => {
    // The error's message quotes the recipient's address.
    log.warn({ code, command, responseCode }, 'mail failed');
    // A till takes a 5xx to mean that it is offline.
    throw new HttpError(424, 'mailFailed', 'The mail server did not take the mail.');
  });
}
