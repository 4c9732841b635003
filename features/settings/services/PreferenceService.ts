import { createStore } from 'zustand/vanilla';
import type { OperatorService } from '@/features/sign-in/services/OperatorService';
import type { Core } from '@/shared/platform/Core';
import { DEFAULT_PREFERENCES, storedPreferences, type Preferences } from '../repositories/storedPreferences';

export class PreferenceService {
  readonly store = createStore<Preferences>(() => DEFAULT_PREFERENCES);

  constructor(private readonly deps: Pick<Core, 'db' | 'log' | 'setLanguage'> & { operators: OperatorService }) {}

  async load(): Promise<void> {
    const { db, log, setLanguage } = this.deps;
    this.store.setState(await db.read(reader => storedPreferences.get(reader)));
    // A receipt keeps the words that it was made with, and a fill can end before any screen is up. A till in English still sells.
    await setLanguage(this.store.getState().language).catch((error: unknown) => log.warn('The language was not loaded', error));
  }

  async change(change: Partial<Preferences>): Promise<void> {
    if (change.language !== undefined) await this.deps.setLanguage(change.language);
    return this.deps.db.write(async tx => {
      if (change.idleMinutes !== undefined) this.deps.operators.require('supervisor');
      await storedPreferences.update(tx, stored => ({ ...stored, ...change }));
      tx.onCommit(() => this.store.setState(change));
    });
  }
}
