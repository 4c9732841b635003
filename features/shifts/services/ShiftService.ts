import type { Shift } from '@pumpside/domain/counter/shift';
import { amountSchema, type Cents } from '@pumpside/domain/money';
import { Refusal } from '@pumpside/domain/refusal';
import type { Actor } from '@pumpside/domain/staff';
import { createStore } from 'zustand/vanilla';
import type { OperatorService } from '@/features/sign-in/services/OperatorService';
import type { Outbox } from '@/features/sync/services/Outbox';
import type { StationCache } from '@/features/sync/services/StationCache';
import type { Reader, Transaction } from '@/shared/database/Database';
import type { Core } from '@/shared/platform/Core';
import { ShiftRepository } from '../repositories/ShiftRepository';

export interface ShiftClosing {
  closedBy: Actor;
  countedCash: Cents;
  expectedCash: Cents;
}

type Deps = Pick<Core, 'db' | 'clock' | 'newId'> & { outbox: Outbox; stationCache: StationCache; operators: OperatorService };

export class ShiftService {
  /** The shift that is open on this till. */
  readonly store = createStore<{ shift: Shift | null }>(() => ({ shift: null }));

  constructor(private readonly deps: Deps) {}

  async load(): Promise<void> {
    this.store.setState({ shift: await this.deps.db.read(ShiftRepository.open) });
  }

  requireOpen(): Shift {
    const { shift } = this.store.getState();
    if (!shift) throw new Refusal('shifts:refusal.noShift');
    return shift;
  }

  open(openingFloat: Cents): Promise<Shift> {
    const { db, clock, newId, operators, stationCache } = this.deps;
    return db.write(async tx => {
      const operator = operators.require();
      if (this.store.getState().shift) throw new Refusal('shifts:refusal.alreadyOpen');
      if (!amountSchema.safeParse(openingFloat).success) throw new Refusal('shifts:refusal.badFloat');
      return this.record(tx, {
        id: newId(),
        stationId: stationCache.requireStation().id,
        employeeId: operator.id,
        state: 'open',
        openedAt: clock.now(),
        openingFloat,
        closedAt: null,
        closedBy: null,
        countedCash: null,
        expectedCash: null,
      });
    });
  }

  /** Stores and queues the open shift as closed. The caller has checked that nothing blocks it. */
  async close(tx: Transaction, closing: ShiftClosing): Promise<Shift> {
    return this.record(tx, { ...this.requireOpen(), ...closing, state: 'closed', closedAt: this.deps.clock.now() });
  }

  find(reader: Reader, id: string): Promise<Shift | null> {
    return ShiftRepository.find(reader, id);
  }

  /** Closed shifts, newest first. */
  past(reader: Reader, limit: number, offset: number = 0): Promise<Shift[]> {
    return ShiftRepository.closed(reader, limit, offset);
  }

  private async record(tx: Transaction, shift: Shift): Promise<Shift> {
    await ShiftRepository.save(tx, shift);
    await this.deps.outbox.add(tx, { entity: 'shift', payload: shift, subjectId: shift.id, after: 'shift' });
    tx.onCommit(() => this.store.setState({ shift: shift.state === 'open' ? shift : null }));
    return shift;
  }
}
