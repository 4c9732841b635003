import type { ImportPreview } from '@pumpside/domain/api/imports';
import type { Transaction } from '../database/connect';
import type { Importer } from './Importer';
import type { Layout } from './layout';
import { readRecords, tryRow } from './readRecords';

const SHOWN = { firstRows: 5, problems: 1000 };

type Findings = Pick<ImportPreview, 'counts' | 'firstRows' | 'problems'>;

interface Pass {
  layout: Layout;
  /** False for a preview. */
  write: boolean;
  onProgress(done: number, total: number): void;
}

/** One pass over a file, a batch at a time. A preview and an import differ only in whether they write. */
export async function goThrough<Item extends { name: string }, Change>(
  tx: Transaction,
  importer: Importer<Item, Change>,
  { layout, write, onProgress }: Pass
): Promise<Findings> {
  const findings: Findings = { counts: { added: 0, changed: 0, unchanged: 0, bad: 0 }, firstRows: [], problems: [] };
  if (layout.undecided.length > 0) return findings;

  const { counts, firstRows } = findings;
  for await (const { records, problems, total } of readRecords(layout, importer.understand)) {
    const decide = await importer.load(tx, records);
    const added: Item[] = [];
    const changes: Change[] = [];
    for (const record of records) {
      tryRow(record.row, problems, () => {
        const decision = decide(record);
        if (decision === 'unchanged') counts.unchanged += 1;
        else if (decision === 'added') added.push(record);
        else changes.push(decision);
        const room = SHOWN.firstRows * (/[^ -~]/.test(record.name) ? 2 : 1);
        if (firstRows.length < room) firstRows.push({ row: record.row, ...importer.show(record) });
      });
    }
    if (write) await importer.write(tx, added, changes);

    counts.added += added.length;
    counts.changed += changes.length;
    counts.bad += problems.length;
    findings.problems.push(...problems.sort((a, b) => a.row - b.row).slice(0, SHOWN.problems - findings.problems.length));
    onProgress(counts.added + counts.changed + counts.unchanged + counts.bad, total);
  }
  return findings;
}
