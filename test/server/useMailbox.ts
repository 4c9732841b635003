import { openMailbox, type Mailbox } from '../doubles/mailbox';

/** One SMTP server for a test file. Call it first, and then `useServer(mailbox.env)`. */
export function useMailbox(): Mailbox {
  const mailbox = { env: {} } as Mailbox;
  beforeAll(async () => {
    const opened = await openMailbox();
    Object.assign(mailbox, opened, { env: Object.assign(mailbox.env, opened.env) });
  });
  afterAll(() => mailbox.close?.());
  return mailbox;
}
