import { searchKey } from '@pumpside/domain/codes';
import { and, type SQL } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { addCustomers, contactColumns } from '../customers/addCustomers';
import { itsDetails, listedFields } from '../customers/queries';
import { customer, customerDetails as details } from '../customers/schema';
import type { Queryable } from '../database/connect';
import { updateMany } from '../database/updateMany';
import { openPoints } from '../ledgers/openPoints';
import { among, type Manager } from '../management/records';
import { storedBefore, type Importer } from './Importer';
import { decideOnCustomers, digitsOf, type Stored } from './matchCustomers';
import { claims } from './matching';
import { readCustomerRow, type CustomerRow } from './understand';

function readPossibleMatches(db: Queryable, items: CustomerRow[]): Promise<Stored[]> {
  const all = (keyOf: (item: CustomerRow) => string | null | undefined): string[] => items.flatMap(item => keyOf(item) ?? []);
  const having = (condition: SQL) =>
    db
      .select({ ...listedFields, importedCard: details.importedCard })
      .from(customer)
      .innerJoin(details, itsDetails)
      .where(and(condition, storedBefore(details.createdAt)));
  const cards = all(item => item.cardCode);
  const names = all(item => (item.cardCode || item.phone || item.email ? null : searchKey(item.name)));
  const emails = all(item => item.email);
  return union(
    having(among(customer.cardCode, cards)),
    having(among(details.importedCard, cards)),
    having(among(customer.phone, all(digitsOf))),
    having(among(details.email, emails)),
    having(among(details.searchKey, names))
  );
}

export function customerImporter(manager: Manager): Importer<CustomerRow, Stored> {
  const claim = claims();
  return {
    understand: readCustomerRow,
    show: ({ name, cardCode, phone, email }) => ({ name, details: [cardCode, phone, email].flatMap(detail => detail ?? []) }),
    load: async (db, items) => decideOnCustomers(await readPossibleMatches(db, items), claim),

    async write(tx, added, changes) {
      const edits = changes.map(({ id, tier, blocked, ...contact }) => ({ id, tier, blocked, ...contactColumns(contact) }));
      await updateMany(
        tx,
        customer,
        ['id'],
        edits.map(({ id, tier, blocked, shared }) => ({ ...shared, id, tier, blocked }))
      );
      await updateMany(
        tx,
        details,
        ['customerId'],
        edits.map(edit => ({ ...edit.details, customerId: edit.id }))
      );

      const created = await addCustomers(tx, added);
      const balances = created.map(({ id }, index) => ({ customerId: id, points: added[index]?.points ?? 0 }));
      await openPoints(
        tx,
        manager,
        balances.filter(({ points }) => points > 0)
      );
    },
  };
}
