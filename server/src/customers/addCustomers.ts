import { randomUUID } from 'node:crypto';
import type { Customer } from '@pumpside/domain/catalogue';
import { codeKey, phoneKey, searchKey } from '@pumpside/domain/codes';
import { randomCode } from '../auth/secrets';
import type { Transaction } from '../database/connect';
import { insertMany } from '../database/insertMany';
import { customer, customerDetails } from './schema';

export interface Contact {
  name: string;
  email?: string | null;
  phone?: string | null;
}
export type NewCustomer = Contact & Partial<Pick<Customer, 'id' | 'cardCode' | 'tier' | 'blocked'>>;

/** Sixteen digits: a keypad can type it, and no phone number or product barcode is that long. */
export const newCardCode = (): string => `7${randomCode(15, '0123456789')}`;

function initialsOf(name: string): string {
  const [first = '', ...rest] = name.normalize().match(/(?<![\p{L}\p{M}\p{N}'’])[\p{L}\p{N}]/gu) ?? [];
  return (first + (rest.at(-1) ?? '')).toUpperCase();
}

/** Splits what is known about a person into the columns that tills get and those that they do not. */
export function contactColumns({ name, email = null, phone = null }: Contact): {
  shared: Pick<Customer, 'initials' | 'phone'>;
  details: Omit<typeof customerDetails.$inferInsert, 'customerId'>;
} {
  const key = phone === null ? null : phoneKey(phone);
  return {
    shared: { initials: initialsOf(name), phone: key },
    details: { name, email: email && email.toLowerCase(), phone, searchKey: searchKey([name, email, key].filter(Boolean).join(' ')) },
  };
}

/** Creates customers without points. A taken card code or phone violates `customer_card` or `customer_phone`. */
export async function addCustomers(tx: Transaction, wanted: readonly NewCustomer[]): Promise<Pick<Customer, 'id' | 'cardCode'>[]> {
  const rows = wanted.map(({ id = randomUUID(), cardCode: brought, tier = 'basic', blocked = false, ...contact }) => {
    const { shared, details } = contactColumns(contact);
    const importedCard = brought === undefined ? null : codeKey(brought);
    return {
      shared: { ...shared, id, cardCode: importedCard ?? newCardCode(), tier, blocked },
      details: { ...details, customerId: id, importedCard },
    };
  });
  await insertMany(
    tx,
    customer,
    rows.map(row => row.shared)
  );
  await insertMany(
    tx,
    customerDetails,
    rows.map(row => row.details)
  );
  return rows.map(({ shared: { id, cardCode } }) => ({ id, cardCode }));
}
