import { EventEmitter, once } from 'node:events';
import { startSmtpSink, type ReceivedMail } from '../../dev/smtpSink';

/** A real SMTP server that keeps what it receives. It refuses mail for the domain refused.example. */
export async function openMailbox() {
  const unread: ReceivedMail[] = [];
  const arrivals = new EventEmitter();
  const sink = await startSmtpSink({
    onMail(mail) {
      if (mail.recipients.some(address => address.endsWith('@refused.example'))) throw new Error('No such mailbox');
      unread.push(mail);
      arrivals.emit('mail');
    },
  });

  /** Removes the oldest mail to an address, waiting for it if need be. */
  async function take(address: string): Promise<ReceivedMail> {
    const index = unread.findIndex(mail => mail.recipients.includes(address));
    if (index >= 0) return unread.splice(index, 1)[0];
    await once(arrivals, 'mail', { signal: AbortSignal.timeout(20_000) });
    return take(address);
  }

  const takeCode = async (address: string) => (await take(address)).text.match(/\b[A-Z\d]{4}-[A-Z\d]{4}\b/)[0];

  return { ...sink, unread, take, takeCode };
}
export type Mailbox = Awaited<ReturnType<typeof openMailbox>>;
