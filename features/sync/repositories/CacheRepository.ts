import type { CataloguePage } from '@pumpside/domain/api/pull';
import type { Account, Customer, NozzleMapping, Product } from '@pumpside/domain/catalogue';
import { barcodeKey, codeKey, phoneKey, searchKey } from '@pumpside/domain/codes';
import type { Coupon, DiscountRule } from '@pumpside/domain/promotions';
import type { Employee } from '@pumpside/domain/staff';
import type { Reader, Transaction } from '@/shared/database/Database';

type Kind = 'employees' | 'nozzles' | 'discountRules' | 'products' | 'coupons' | 'accounts' | 'customers';
export type CacheRecords = Partial<Pick<CataloguePage, Kind>>;

interface Layout<Doc> {
  table: string;
  /** The columns that queries look at, each with its field. The whole record is kept beside them as `doc`. */
  columns: Record<string, keyof Doc & string>;
  /** Columns that are no field of the record. */
  derived?: Record<string, (doc: Doc) => string | null>;
}

const LAYOUTS: { [K in Kind]: Layout<CataloguePage[K][number]> } = {
  employees: { table: 'employee', columns: { id: 'id' } },
  nozzles: { table: 'nozzle', columns: { id: 'id' } },
  discountRules: { table: 'discount_rule', columns: { id: 'id', active: 'active' } },
  products: {
    table: 'product',
    columns: { id: 'id', kind: 'kind', active: 'active' },
    derived: {
      barcode_key: doc => doc.barcode && barcodeKey(doc.barcode),
      search_key: doc => searchKey(`${doc.name} ${doc.barcode ?? ''}`),
    },
  },
  coupons: { table: 'coupon', columns: { id: 'code', customer_id: 'customerId' } },
  accounts: { table: 'account', columns: { id: 'id', customer_id: 'customerId', revision: 'revision' } },
  customers: {
    table: 'customer',
    columns: { id: 'id', card_code: 'cardCode', phone: 'phone', revision: 'revision' },
  },
};
const KINDS = Object.keys(LAYOUTS) as Kind[];
const PAGED = KINDS.filter(kind => kind !== 'employees' && kind !== 'nozzles');

async function upsert<K extends Kind>(tx: Transaction, kind: K, docs: readonly CataloguePage[K][number][]): Promise<void> {
  if (docs.length === 0) return;
  const { table, columns, derived = {} } = LAYOUTS[kind];
  const extras = Object.keys(derived);
  const names = [...Object.keys(columns), ...extras, 'doc'];
  // Derived columns travel as extra fields, which SQLite takes out again.
  const withExtras = (doc: (typeof docs)[number]): object =>
    Object.entries(derived).reduce((row, [name, derive]) => Object.assign(row, { [name]: derive(doc) }), { ...doc });
  const values = [...Object.values(columns), ...extras].map(field => `value ->> '$.${field}'`);
  const record = extras.length > 0 ? `json_remove(value, ${extras.map(name => `'$.${name}'`).join()})` : 'value';
  // A slow page can arrive after a lookup that saw later ledger entries.
  const unlessOlder = 'revision' in columns ? 'WHERE stale OR excluded.revision >= revision' : '';
  await tx.run(
    `INSERT INTO ${table} (${names.join()}, stale) SELECT ${values.join()}, ${record}, 0 FROM json_each(?) WHERE true
     ON CONFLICT (id) DO UPDATE SET ${names
       .slice(1)
       .map(name => `${name} = excluded.${name}`)
       .join()}, stale = 0 ${unlessOlder}`,
    JSON.stringify(extras.length > 0 ? docs.map(withExtras) : docs)
  );
}

/** The server's records as last heard. Balances here lack this till's own spending: `CachedBalances` adds it. */
export const CacheRepository = {
  async store(tx: Transaction, records: CacheRecords): Promise<void> {
    for (const kind of KINDS) await upsert(tx, kind, records[kind] ?? []);
  },

  async replace<K extends 'employees' | 'nozzles'>(tx: Transaction, kind: K, docs: readonly CataloguePage[K][number][]): Promise<void> {
    await tx.run(`DELETE FROM ${LAYOUTS[kind].table}`);
    await upsert(tx, kind, docs);
  },

  /** Stale records stay usable during a full pull. Those that it does not bring again are gone from the server. */
  async markAllStale(tx: Transaction): Promise<void> {
    for (const kind of PAGED) await tx.run(`UPDATE ${LAYOUTS[kind].table} SET stale = 1`);
  },

  async dropStale(tx: Transaction): Promise<void> {
    for (const kind of PAGED) await tx.run(`DELETE FROM ${LAYOUTS[kind].table} WHERE stale`);
  },

  employees: (reader: Reader): Promise<Employee[]> => reader.docs('SELECT doc FROM employee ORDER BY rowid'),
  nozzles: (reader: Reader): Promise<NozzleMapping[]> => reader.docs('SELECT doc FROM nozzle ORDER BY rowid'),
  activeRules: (reader: Reader): Promise<DiscountRule[]> => reader.docs('SELECT doc FROM discount_rule WHERE active'),
  fuels: (reader: Reader): Promise<Product[]> => reader.docs(`SELECT doc FROM product WHERE kind = 'fuel' ORDER BY search_key`),
  product: (reader: Reader, id: string): Promise<Product | null> => reader.doc('SELECT doc FROM product WHERE id = ?', id),
  customer: (reader: Reader, id: string): Promise<Customer | null> => reader.doc('SELECT doc FROM customer WHERE id = ?', id),
  account: (reader: Reader, id: string): Promise<Account | null> => reader.doc('SELECT doc FROM account WHERE id = ?', id),
  accountsOf: (reader: Reader, customerId: string): Promise<Account[]> =>
    reader.docs('SELECT doc FROM account WHERE customer_id = ? ORDER BY id', customerId),
  coupon: (reader: Reader, code: string): Promise<Coupon | null> => reader.doc('SELECT doc FROM coupon WHERE id = ?', codeKey(code)),
  couponsOf: (reader: Reader, customerId: string): Promise<Coupon[]> =>
    reader.docs('SELECT doc FROM coupon WHERE customer_id = ?', customerId),

  /** A stale record's revision may be from before a restore, so it reads as older than any other. */
  withRevision<Doc>(reader: Reader, table: 'customer' | 'account', id: string): Promise<Doc | null> {
    return reader.doc(`SELECT json_set(doc, '$.revision', iif(stale, -1, revision)) AS doc FROM ${table} WHERE id = ?`, id);
  },

  /** A card number wins over a phone number with the same digits. */
  async customerByCode(reader: Reader, code: string): Promise<Customer | null> {
    return (
      (await reader.doc<Customer>('SELECT doc FROM customer WHERE card_code = ?', codeKey(code))) ??
      reader.doc<Customer>('SELECT doc FROM customer WHERE phone = ?', phoneKey(code))
    );
  },
};
