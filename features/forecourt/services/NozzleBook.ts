import { occupiesPump, type NozzleRun } from '@pumpside/domain/forecourt/nozzle';
import { createStore } from 'zustand/vanilla';
import type { Reader, Transaction } from '@/shared/database/Database';
import type { Core } from '@/shared/platform/Core';
import { NozzleRunRepository } from '../repositories/ForecourtRepository';

/** The one writer of this till's authorizations. */
export class NozzleBook {
  /** The runs that occupy a pump. */
  readonly store = createStore<{ runs: readonly NozzleRun[] }>(() => ({ runs: [] }));

  constructor(private readonly deps: Pick<Core, 'db'>) {}

  async load(): Promise<void> {
    this.store.setState({ runs: await this.deps.db.read(NozzleRunRepository.occupying) });
  }

  get runs(): readonly NozzleRun[] {
    return this.store.getState().runs;
  }

  active(authorizationId: string): NozzleRun | undefined {
    return this.runs.find(run => run.authorizationId === authorizationId);
  }

  async find(reader: Reader, authorizationId: string): Promise<NozzleRun | null> {
    return this.active(authorizationId) ?? NozzleRunRepository.find(reader, authorizationId);
  }

  async save(tx: Transaction, run: NozzleRun): Promise<void> {
    await NozzleRunRepository.save(tx, run);
    tx.onCommit(() => this.show(run));
  }

  /** For a delivery that another till now keeps. */
  async remove(tx: Transaction, authorizationId: string): Promise<void> {
    await NozzleRunRepository.remove(tx, authorizationId);
    tx.onCommit(() => this.store.setState({ runs: this.runs.filter(run => run.authorizationId !== authorizationId) }));
  }

  /** Live litres are shown without being stored: the bridge repeats the latest after a restart. */
  show(run: NozzleRun): void {
    const others = this.runs.filter(other => other.authorizationId !== run.authorizationId);
    this.store.setState({ runs: occupiesPump(run) ? [...others, run] : others });
  }
}
