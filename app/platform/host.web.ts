import type { Language } from '@/shared/locales/languages';
import { CannotStart } from './CannotStart';
import { keepOfflineCopy } from './offlineCopy';

/** A page that is being reloaded may hold its lock a moment longer. */
const HANDOVER_MS = 1000;

export const pageOrigin: string | null = location.origin;

export async function adoptLanguage(language: Language): Promise<void> {
  document.documentElement.lang = language;
}

/** Only one tab can open the database. This one holds a lock for as long as it lives. */
export async function claimTill(): Promise<void> {
  await new Promise<void>((resolve, reject) => {
    if (!isSecureContext) throw new CannotStart('insecurePage');
    navigator.locks
      .request('pumpside-till', { signal: AbortSignal.timeout(HANDOVER_MS) }, () => new Promise(() => resolve()))
      .catch((error: Error) => reject(error.name === 'TimeoutError' ? new CannotStart('openElsewhere') : error));
  });
  keepOfflineCopy();
}

/** A page cannot learn its subnet without asking an outside service. */
export async function discoveryHosts(): Promise<string[]> {
  return ['127.0.0.1'];
}
