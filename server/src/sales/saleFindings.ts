import { paysFor } from '@pumpside/domain/catalogue';
import { lineNet, pumpDisagrees } from '@pumpside/domain/pricing/lines';
import { sumCents } from '@pumpside/domain/money';
import { fuelLineOf, type Sale } from '@pumpside/domain/sale/sale';
import { spendingOf } from '@pumpside/domain/spending';
import type { Finding } from '../flags/schema';
import type { SaleFacts } from './saleFacts';

function* aboutTerms({ customerId, accountUse }: Sale, facts: SaleFacts): Iterable<Finding> {
  const terms = new Set(facts.unknownTerms);
  if (customerId && !facts.customer) terms.add('customer').delete('tier');
  if (accountUse && !facts.account) terms.add('account');
  if (terms.size > 0) yield { kind: 'unknownTerms', details: { terms: [...terms].join() } };
}

function* aboutCustomer({ pointsRedeemed }: Sale, { customer }: SaleFacts): Iterable<Finding> {
  if (!customer) return;
  if (customer.blocked) yield { kind: 'customerBlocked', details: {} };
  const over = pointsRedeemed - Math.max(0, customer.pointsBalance);
  if (over > 0) yield { kind: 'pointsOverdrawn', details: { over } };
}

function* aboutAccount(sale: Sale, { account }: SaleFacts): Iterable<Finding> {
  const spent = spendingOf(sale).account;
  if (!account || !spent || (spent.amount === 0 && spent.volume === 0)) return;
  if (account.blocked) yield { kind: 'accountBlocked', details: {} };

  const overdraft = -(account.balance + account.creditLimit + spent.amount);
  if (overdraft > 0) yield { kind: 'accountOverdrawn', details: { over: overdraft } };

  const excess = account.volumeUsed + spent.volume - (account.dailyVolumeLimit ?? Infinity);
  if (spent.volume > 0 && excess > 0) yield { kind: 'dailyLimitExceeded', details: { over: excess } };

  const allowed = sale.lines.filter(({ productId }) => paysFor(account, productId));
  if (-spent.amount > sumCents(allowed.map(lineNet))) yield { kind: 'productNotAllowed', details: {} };
}

function* aboutFuel(sale: Sale, { deliverySales }: SaleFacts): Iterable<Finding> {
  const line = fuelLineOf(sale);
  if (!line) return;
  const { amount: pumpAmount = line.pumpAmount, volume: pumpVolume = line.quantity } = sale.fueling?.delivery ?? {};
  if (pumpAmount !== null && (pumpVolume !== line.quantity || pumpDisagrees({ ...line, pumpAmount }))) {
    yield { kind: 'pumpDisagrees', details: { pumpAmount, amount: line.amount, pumpVolume, volume: line.quantity } };
  }
  const other = deliverySales.find(({ voided }) => !voided);
  if (other) yield { kind: 'deliveryPaidTwice', details: { otherSaleId: other.id } };
}

/** What a person should look at in a sale that is accepted all the same, since its fuel and money have moved. */
export function saleFindings(sale: Sale, facts: SaleFacts): Finding[] {
  const subjects = { customerId: sale.customerId, accountId: sale.accountUse?.accountId };
  return [aboutTerms, aboutCustomer, aboutAccount, aboutFuel]
    .flatMap(find => [...find(sale, facts)])
    .map(finding => ({ ...finding, ...subjects }));
}
