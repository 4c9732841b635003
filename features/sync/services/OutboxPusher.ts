import { pushReplySchema, type OutboxItem, type PushReply } from '@pumpside/domain/api/outbox';
import { ApiError, wentUnanswered } from '@/shared/api/errors';
import { errorText } from '@/shared/locales/errorText';
import type { Core } from '@/shared/platform/Core';
import { OutboxRepository, type QueuedItem } from '../repositories/OutboxRepository';
import { OwnSpendingRepository } from '../repositories/OwnSpendingRepository';
import { itemsOnServer } from '../repositories/syncValues';
import { backoffMs, MAX_ATTEMPTS } from '../backoff';
import type { Outbox } from './Outbox';

/** Answers are stored a batch at a time. Losing some to a crash only sends their items again. */
const BATCH = 50;

type Answer = { queued: QueuedItem; reply: PushReply } | { queued: QueuedItem; error: ApiError };

/** These end the dispute over the item that they depend on, so its refusal must not hold them back. */
const endsDispute = ({ entity }: OutboxItem): boolean => entity === 'void' || entity === 'lossAcceptance';
const isRefusal = ({ status }: ApiError): boolean => status === 409 || status === 422;

/** Sends the outbox, oldest first. */
export class OutboxPusher {
  /** When each item that the server turned down may go again. */
  private readonly restingUntil = new Map<string, number>();
  private revokedKey: string | null = null;

  constructor(private readonly deps: Pick<Core, 'db' | 'api' | 'clock'> & { outbox: Outbox }) {
    const { api } = deps;
    api.events.on('deviceRevoked', () => (this.revokedKey = api.access.getState().deviceKey));
  }

  /** Milliseconds until a resting item is due. */
  nextDueIn(): number {
    return Math.min(Infinity, ...this.restingUntil.values()) - this.deps.clock.elapsed();
  }

  skipBackoff(): void {
    this.restingUntil.clear();
  }

  /** Rejects at the first item that gets no answer, since the server may or may not have taken it. */
  async push(onProgress: (sent: number) => void): Promise<void> {
    const now = this.deps.clock.elapsed();
    for (const [id, until] of this.restingUntil) if (until <= now) this.restingUntil.delete(id);

    for (let afterSeq = 0, sent = 0; ;) {
      const batch = await this.deps.db.read(reader => OutboxRepository.inState(reader, 'pending', afterSeq, BATCH));
      const last = batch.at(-1);
      if (!last) return;
      await this.pushBatch(batch.filter(({ item }) => !this.restingUntil.has(item.id)));
      afterSeq = last.item.seq;
      onProgress((sent += batch.length));
    }
  }

  private async pushBatch(batch: readonly QueuedItem[]): Promise<void> {
    const answers: Answer[] = [];
    try {
      for (const queued of batch) {
        if (queued.item.dependsOn !== null) {
          await this.record(answers.splice(0));
          if (await this.isHeldBack(queued.item)) continue;
        }
        answers.push(await this.send(queued));
      }
    } finally {
      await this.record(answers);
    }
  }

  private async isHeldBack(item: OutboxItem): Promise<boolean> {
    const { db, api } = this.deps;
    const { dependsOn } = item;
    const earlier = dependsOn === null ? null : await db.read(reader => OutboxRepository.find(reader, dependsOn));
    if (earlier === null || earlier.state === 'synced') return false;
    if (!earlier.onServer) return true;
    // Every item of a revoked till is refused, so one that waited for another would never be handed in.
    if (api.access.getState().deviceKey === this.revokedKey) return false;
    return !endsDispute(item) || this.isHeldBack(earlier.item);
  }

  private async send(queued: QueuedItem): Promise<Answer> {
    const { item } = queued;
    try {
      const reply = pushReplySchema.refine(({ id }) => id === item.id);
      return {
        queued,
        reply: await this.deps.api.request({
          method: 'POST',
          path: '/sync/outbox',
          body: { ...item, sentAt: this.deps.clock.now() },
          reply,
        }),
      };
    } catch (error) {
      if (wentUnanswered(error) || !(error instanceof ApiError) || error.status === 403) throw error;
      return { queued, error };
    }
  }

  private async record(answers: readonly Answer[]): Promise<void> {
    if (answers.length === 0) return;
    const { db, clock, outbox } = this.deps;
    await db.write(async tx => {
      const accepted: PushReply[] = [];
      for (const answer of answers) {
        const { item, attempts } = answer.queued;
        if ('reply' in answer) {
          accepted.push(answer.reply);
          const disputed = item.dependsOn !== null && endsDispute(item) ? await OutboxRepository.find(tx, item.dependsOn) : null;
          if (disputed && disputed.state !== 'synced') accepted.push({ ...answer.reply, id: disputed.item.id });
          continue;
        }
        if (isRefusal(answer.error)) await OutboxRepository.markRefused(tx, item.id, errorText(answer.error), MAX_ATTEMPTS);
        else await OutboxRepository.noteError(tx, item.id, errorText(answer.error));
        tx.onCommit(() => this.restingUntil.set(item.id, clock.elapsed() + backoffMs(attempts + 1)));
      }
      await OutboxRepository.markSynced(
        tx,
        accepted.map(({ id }) => id)
      );
      await OwnSpendingRepository.confirm(tx, accepted);
      const firstAnswers = answers.filter(answer => !answer.queued.onServer && ('reply' in answer || isRefusal(answer.error)));
      await itemsOnServer.update(tx, count => count + firstAnswers.length);
      await outbox.recount(tx);
    });
  }
}
