import type { TillIdentity } from '@pumpside/domain/link/controller';
import type { Context } from '../Context';
import type { Change, Held } from '../journal/records';
import { Refused } from '../Refused';
import { finishedEvent } from './events';

const OWNER_PATIENCE_MS = 3000;

interface Claim {
  deliveryId: string;
  ownerId: string | null;
  override: boolean;
}

interface HandOverRef {
  deliveryId: string;
  seq: number;
}

const noticeKey = (tillId: string, deliveryId: string): string => `${deliveryId} ${tillId}`;

/** Deliveries from their end until their till reports them settled, and their passing from one till to another. */
export class HeldDeliveries {
  private readonly claimed = new Set<string>();
  private readonly questions = new Map<number, { key: string; answer(agreed: boolean): void }>();
  private questionCount = 0;

  constructor(
    private readonly context: Context,
    private readonly onChange: () => void
  ) {}

  replay(till: TillIdentity): void {
    const { ledger, tills } = this.context;
    for (const { tillId, deliveryId, seq } of ledger.table('notices').values())
      if (tillId === till.id) tills.send(till, { type: 'taken', deliveryId, seq });
    for (const deliveryId of ledger.table('held').keys()) this.remind(till, deliveryId);
  }

  async settle(till: TillIdentity, deliveryId: string): Promise<void> {
    await this.context.ledger.commit(() => {
      const held = this.find(deliveryId);
      if (held?.owner?.id !== till.id) return [];
      return [
        ['held', deliveryId, null],
        ['outcomes', deliveryId, { outcome: 'delivered', delivery: held.delivery }],
      ];
    });
    this.onChange();
  }

  async claim(till: TillIdentity, claim: Claim): Promise<void> {
    const { deliveryId, ownerId } = claim;
    const { owner } = this.require(deliveryId);
    if (owner?.id !== till.id) {
      if ((owner?.id ?? null) !== ownerId || this.claimed.has(deliveryId)) throw new Refused('claimLost');
      this.claimed.add(deliveryId);
      await this.takeOver(till, owner, claim).finally(() => this.claimed.delete(deliveryId));
      this.onChange();
    }
    this.remind(till, deliveryId);
  }

  letGoAnswered(till: TillIdentity, { deliveryId, seq }: HandOverRef, agreed: boolean): void {
    const question = this.questions.get(seq);
    if (question?.key === noticeKey(till.id, deliveryId)) question.answer(agreed);
    else if (agreed) this.remind(till, deliveryId);
  }

  takenNoted(till: TillIdentity, { deliveryId, seq }: HandOverRef): Promise<void> {
    const { ledger } = this.context;
    const key = noticeKey(till.id, deliveryId);
    return ledger.commit(() => (ledger.table('notices').get(key)?.seq === seq ? [['notices', key, null]] : []));
  }

  private async takeOver(till: TillIdentity, owner: TillIdentity | null, { deliveryId, override }: Claim): Promise<void> {
    const { ledger, tills } = this.context;
    if (!owner) return ledger.commit(() => this.transfer(deliveryId, till));

    const agreed = await this.askToLetGo(owner, deliveryId);
    if (agreed === false) throw new Refused('ownerBusy', { till: owner.name });
    if (agreed === null && !override) throw new Refused('ownerSilent', { till: owner.name });
    try {
      await ledger.commit(() => this.transfer(deliveryId, till));
      tills.send(owner, { type: 'taken', deliveryId, seq: this.require(deliveryId).revision });
    } finally {
      this.remind(owner, deliveryId);
    }
  }

  private transfer(deliveryId: string, till: TillIdentity): Change[] {
    const held = this.require(deliveryId);
    const revision = held.revision + 1;
    const changes: Change[] = [
      ['held', deliveryId, { ...held, owner: till, revision }],
      ['notices', noticeKey(till.id, deliveryId), null],
    ];
    if (held.owner) changes.push(['notices', noticeKey(held.owner.id, deliveryId), { tillId: held.owner.id, deliveryId, seq: revision }]);
    return changes;
  }

  /** Null if the owner does not answer. */
  private askToLetGo(owner: TillIdentity, deliveryId: string): Promise<boolean | null> {
    const { tills, clock } = this.context;
    if (!tills.isConnected(owner)) return Promise.resolve(null);
    const seq = (this.questionCount += 1);
    return new Promise(resolve => {
      const answer = (agreed: boolean | null): void => {
        cancel();
        this.questions.delete(seq);
        resolve(agreed);
      };
      const cancel = clock.after(OWNER_PATIENCE_MS, () => answer(null));
      this.questions.set(seq, { key: noticeKey(owner.id, deliveryId), answer });
      tills.send(owner, { type: 'letGo', deliveryId, seq });
    });
  }

  /** Sends a till the delivery's `finished`, if the delivery is its own. */
  private remind(till: TillIdentity, deliveryId: string): void {
    const held = this.find(deliveryId);
    if (held?.owner?.id === till.id) this.context.tills.report(till, finishedEvent(held));
  }

  private find(deliveryId: string): Held | undefined {
    return this.context.ledger.table('held').get(deliveryId);
  }

  private require(deliveryId: string): Held {
    const held = this.find(deliveryId);
    if (!held) throw new Refused('deliveryGone');
    return held;
  }
}
