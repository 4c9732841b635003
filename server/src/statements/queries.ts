import type { AccountEntry, Statement } from '@pumpside/domain/api/accounts';
import type { Station } from '@pumpside/domain/catalogue';
import { cents, sumCents, type Cents } from '@pumpside/domain/money';
import { boundsIn, type Period } from '@pumpside/domain/period';
import { and, between, eq, lt, sql } from 'drizzle-orm';
import { readHolder } from '../customers/accounts';
import { selectAccountEntries } from '../customers/entries';
import { transaction, type Database, type Transaction } from '../database/connect';
import { only } from '../database/statement';
import { HttpError } from '../http/errors';
import { accountEntry } from '../ledgers/schema';
import { stationOf, type Manager } from '../management/records';

const MAX_ENTRIES = 20_000;

const HEADINGS = {
  sale: 'purchases',
  void: 'purchases',
  return: 'purchases',
  topUp: 'payments',
  payment: 'payments',
  adjustment: 'corrections',
  opening: 'corrections',
} as const satisfies Record<AccountEntry['kind'], keyof Statement>;

export const isPurchase = ({ kind }: Pick<AccountEntry, 'kind'>): boolean => HEADINGS[kind] === 'purchases';

export interface FullStatement extends Statement {
  holder: Awaited<ReturnType<typeof readHolder>>;
  issuer: Pick<Station, 'name' | 'currency' | 'seller'>;
  period: Period;
  /** By plate, then by time. */
  entries: AccountEntry[];
}

/** A sale that arrives between two reads must not leave the totals and the entries at odds. */
function inSnapshot<Result>(db: Database, read: (tx: Transaction) => Promise<Result>): Promise<Result> {
  return transaction(db, async tx => {
    await tx.execute(sql`set transaction isolation level repeatable read read only`);
    return read(tx);
  });
}

/** An entry counts on the day when it happened, however late its till sent it. */
async function addUp(tx: Transaction, { id, timeZone }: FullStatement['holder'], period: Period): Promise<Statement> {
  const { first, last } = boundsIn(timeZone, period);
  const { kind, plate, at } = accountEntry;
  const own = eq(accountEntry.accountId, id);
  const amount = sql<Cents>`coalesce(sum(${accountEntry.amount}), 0)::bigint`;
  const { amount: opening } = only(
    await tx
      .select({ amount })
      .from(accountEntry)
      .where(and(own, lt(at, first)))
  );
  const groups = await tx
    .select({ kind, plate, amount, count: sql<number>`count(*)`, volume: sql<number>`sum(${accountEntry.volume})::bigint` })
    .from(accountEntry)
    .where(and(own, between(at, first, last)))
    .groupBy(plate, kind)
    .orderBy(plate);

  const vehicles = new Map<string | null, Statement['vehicles'][number]>();
  for (const group of groups.filter(isPurchase)) {
    const { sales = 0, volume = 0, amount = 0 } = vehicles.get(group.plate) ?? {};
    vehicles.set(group.plate, {
      plate: group.plate,
      sales: sales + (group.kind === 'sale' ? group.count : 0),
      volume: volume + group.volume,
      amount: cents(amount - group.amount),
    });
  }
  const under = (heading: keyof Statement): Cents =>
    sumCents(groups.filter(group => HEADINGS[group.kind] === heading).map(group => group.amount));
  return {
    opening,
    purchases: cents(-under('purchases')),
    payments: under('payments'),
    corrections: under('corrections'),
    closing: sumCents([opening, ...groups.map(group => group.amount)]),
    vehicles: [...vehicles.values()],
  };
}

export function readStatement(db: Database, accountId: string, period: Period): Promise<Statement> {
  return inSnapshot(db, async tx => addUp(tx, await readHolder(tx, accountId), period));
}

export function readFullStatement(db: Database, manager: Manager, accountId: string, period: Period): Promise<FullStatement> {
  return inSnapshot(db, async tx => {
    const holder = await readHolder(tx, accountId);
    const { first, last } = boundsIn(holder.timeZone, period);
    const entries = await selectAccountEntries(tx, accountId, between(accountEntry.at, first, last))
      .orderBy(accountEntry.plate, accountEntry.at, accountEntry.revision)
      .limit(MAX_ENTRIES + 1);
    if (entries.length > MAX_ENTRIES) throw new HttpError(422, 'statementTooLong', 'Choose a shorter period.', { limit: MAX_ENTRIES });
    return { ...(await addUp(tx, holder, period)), holder, issuer: await stationOf(tx, manager), period, entries };
  });
}
