import { searchKey } from '@pumpside/domain/codes';
import { and, type SQL } from 'drizzle-orm';
import { union } from 'drizzle-orm/pg-core';
import { auditEach } from '../audit/audit';
import { changesBetween } from '../audit/changes';
import { addCustomers, contactColumns } from '../customers/addCustomers';
import { itsDetails, listedFields } from '../customers/queries';
import { customer, customerDetails as details } from '../customers/schema';
import type { Queryable } from '../database/connect';
import { updateMany } from '../database/updateMany';
import { openPoints } from '../ledgers/openPoints';
import { among, type Manager } from '../management/records';
import { checkUnedited, storedBefore, type Importer } from './Importer';
import { decideOnCustomers, digitsOf, type Change, type Stored } from './matchCustomers';
import { claims } from './matching';
import { readCustomerRow, type CustomerRow } from './understand';

function readPossibleMatches(db: Queryable, items: CustomerRow[]): Promise<Stored[]> {
  const all = (keyOf: (item: CustomerRow) => string | null | undefined): string[] => items.flatMap(item => keyOf(item) ?? []);
  const having = (condition: SQL) =>
    db
      .select({ ...listedFields, importedCard: details.importedCard, version: customer.version })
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

export function customerImporter(manager: Manager): Importer<CustomerRow, Change> {
  const claim = claims();
  return {
    understand: readCustomerRow,
    show: ({ name, cardCode, phone, email }) => ({ name, details: [cardCode, phone, email].flatMap(detail => detail ?? []) }),
    load: async (db, items) => decideOnCustomers(await readPossibleMatches(db, items), claim),

    async write(tx, added, changes) {
      await checkUnedited(changes, ids =>
        tx.select({ version: customer.version }).from(customer).where(among(customer.id, ids)).for('no key update')
      );
      const edits = changes.map(({ edited: { id, tier, blocked, ...contact } }) => ({ id, tier, blocked, ...contactColumns(contact) }));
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
      const deeds = changes.map(({ known, edited }) => ({ subject: edited, details: changesBetween(known, edited) }));
      await auditEach(tx, manager, 'customer.changed', deeds);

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
