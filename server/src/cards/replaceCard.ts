import { cardEnding } from '@pumpside/domain/loyalty/cards';
import { and, eq, sql } from 'drizzle-orm';
import { audit, type Author } from '../audit/audit';
import { newCardCode } from '../customers/addCustomers';
import { customer, customerDetails } from '../customers/schema';
import type { Transaction } from '../database/connect';

/** Gives a customer a new random card code, unless `lostCode` has been replaced already. */
export async function replaceCard(tx: Transaction, author: Author, customerId: string, lostCode: string): Promise<void> {
  const cardCode = newCardCode();
  const [holder] = await tx
    .update(customer)
    .set({ cardCode, version: sql`${customer.version} + 1` })
    .from(customerDetails)
    .where(and(eq(customer.id, customerId), eq(customer.cardCode, lostCode), eq(customerDetails.customerId, customerId)))
    .returning({ id: customer.id, name: customerDetails.name });
  if (holder) await audit(tx, author, 'card.replaced', holder, { lostCard: cardEnding(lostCode), newCard: cardEnding(cardCode) });
}
