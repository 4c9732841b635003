import type { ImportChoices } from '@pumpside/domain/api/imports';
import { decimalText } from '@pumpside/domain/decimal';
import { decideOnCustomers } from '@pumpside/server/imports/matchCustomers';
import { decideOnProducts } from '@pumpside/server/imports/matchProducts';
import { claims, type Decide } from '@pumpside/server/imports/matching';
import { findLayout, type Layout } from '@pumpside/server/imports/layout';
import { openFile } from '@pumpside/server/imports/openFile';
import { readRecords, tryRow } from '@pumpside/server/imports/readRecords';
import type { Row } from '@pumpside/server/imports/Row';
import { productReader, readCustomerRow, type ProductRow } from '@pumpside/server/imports/understand';
import { problemText, undecidedText } from '@/features/imports/problemText';

interface Preview<Item = object> {
  rows: Item[];
  problems: { row: number; message: string }[];
}

async function readAll<Item>(layout: Layout, understand: (row: Row) => Item, decide: Decide<Item, unknown>): Promise<Preview<Item>> {
  const preview: Preview<Item> = { rows: [], problems: [] };
  for await (const { records, problems } of readRecords(layout, understand)) {
    for (const record of records) {
      const { row, ...item } = record;
      tryRow(row, problems, () => decide(record) && preview.rows.push(item as Item));
    }
    preview.problems.push(...problems.sort((a, b) => a.row - b.row).map(problem => ({ row: problem.row, message: problemText(problem) })));
  }
  return preview;
}

const printed = ({ name, price, barcode }: ProductRow): object => ({
  name,
  price: decimalText(price, 3).replace(/0$/, ''),
  barcode: barcode ?? null,
});

/** What a file would give in an empty database. */
export async function previewOf(bytes: Uint8Array, choices: ImportChoices): Promise<Preview & { encoding: string; readable: boolean }> {
  const layout = await findLayout(await openFile(bytes), choices);
  const file = { encoding: layout.encoding, readable: layout.undecided.length === 0 };
  if (!file.readable)
    return { ...file, rows: [], problems: layout.undecided.map(open => ({ row: layout.titleRow, message: undecidedText(open) })) };
  if (choices.kind === 'customers') return { ...file, ...(await readAll(layout, readCustomerRow, decideOnCustomers([], claims()))) };
  const { rows, problems } = await readAll(layout, productReader(), decideOnProducts([], claims()));
  return { ...file, rows: rows.map(printed), problems };
}
