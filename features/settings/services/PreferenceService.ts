import { createStore } from 'zustand/vanilla';
import type { OperatorService } from '@/features/sign-in/services/OperatorService';
import type { Core } from '@/shared/platform/Core';
import { DEFAULT_PREFERENCES, storedPreferences, type Preferences } from '../repositories/storedPreferences';

/** This device's own settings. */
export class PreferenceService {
  readonly store = createStore<Preferences>(() => DEFAULT_PREFERENCES);

  constructor(private readonly deps: Pick<Core, 'db'> & { operators: OperatorService }) {}

  async load(): Promise<void> {
    this.store.setState(await this.deps.db.read(reader => storedPreferences.get(reader)));
  }

  change(change: Partial<Preferences>): Promise<void> {
    return this.deps.db.write(async tx => {
      if (change.idleMinutes !== undefined) this.deps.operators.require('supervisor');
      await storedPreferences.update(tx, stored => ({ ...stored, ...change }));
      tx.onCommit(() => this.store.setState(change));
    });
  }
}
