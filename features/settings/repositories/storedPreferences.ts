import { StoredValue } from '@/shared/database/StoredValue';
import type { Language } from '@/shared/locales/languages';

export interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  /** Null follows the device. */
  language: Language | null;
  idleMinutes: number;
}

export const DEFAULT_PREFERENCES: Preferences = { appearance: 'system', language: null, idleMinutes: 5 };

export const storedPreferences = new StoredValue<Partial<Preferences>>('preferences', {});
