import { randomUUID } from 'node:crypto';
import { memoryJournal } from '@/test/doubles/memoryJournal';
import { ENTRIES_PER_SNAPSHOT, Ledger } from './Ledger';

const meter = { read: 1, expected: 1, fills: 0 };
const barOne = ledger => ledger.commit(() => [['outcomes', randomUUID(), { outcome: 'neverSeen' }]]);

async function opened(journal) {
  const ledger = new Ledger(journal);
  await ledger.open();
  return ledger;
}

async function filled(entries) {
  const journal = memoryJournal();
  const ledger = await opened(journal);
  await ledger.commit(() => [['meters', '1-1', meter]]);
  for (let count = 1; count < entries; count += 1) await barOne(ledger);
  return { journal, ledger };
}

test('the journal stays bounded however long the bridge runs, and keeps what still matters', async () => {
  const { journal, ledger } = await filled(5 * ENTRIES_PER_SNAPSHOT);
  expect((await journal.open()).flat().length).toBeLessThanOrEqual(2 * ENTRIES_PER_SNAPSHOT);
  const again = await opened(journal);
  expect(again.table('meters').get('1-1')).toEqual(meter);
  expect([...again.table('outcomes').keys()]).toEqual([...ledger.table('outcomes').keys()]);
});

test.each([false, true])('a kill at a snapshot (stored: %s) loses nothing', async stored => {
  const { journal, ledger } = await filled(ENTRIES_PER_SNAPSHOT);
  journal.failAt(1, { stored });
  await expect(barOne(ledger)).rejects.toThrow();
  expect((await opened(journal)).table('outcomes').size).toBe(ENTRIES_PER_SNAPSHOT - 1);
});
