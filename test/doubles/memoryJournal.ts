import type { Journal } from '@pumpside/bridge/journal/Journal';

/** A journal that outlives its bridge, and can fail at a chosen write as a kill or a full disk does. */
export function memoryJournal() {
  let entries: string[] = [];
  let fault: { writesLeft: number; stored: boolean; onFault?: () => void } | null = null;

  async function write(store: () => void) {
    if (!fault || --fault.writesLeft > 0) return store();
    const { stored, onFault } = fault;
    fault = null;
    if (stored) store();
    onFault?.();
    throw new Error('The journal failed');
  }

  const journal: Journal = {
    open: async () => entries.map(entry => JSON.parse(entry)),
    append: entry => write(() => void entries.push(JSON.stringify(entry))),
    restart: entry => write(() => void (entries = [JSON.stringify(entry)])),
    close: async () => undefined,
  };

  return {
    ...journal,
    /** The nth write from now fails, before or after it is stored. For a kill, close the bridge in `onFault`. */
    failAt(nth: number, { stored = false, onFault }: { stored?: boolean; onFault?: () => void } = {}) {
      fault = { writesLeft: nth, stored, onFault };
    },
  };
}
