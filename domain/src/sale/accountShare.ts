import { paysFor, type Account } from '../catalogue';
import { centilitres, cents, scaleDown, scaleHalfUp, sumCents, type Centilitres, type Cents } from '../money';
import { lineNet } from '../pricing/lines';
import { outstanding } from './balance';
import type { AccountUse } from './payment';
import { refuse } from './refuse';
import { fuelLineOf, type Sale } from './sale';

/** What an account can still spend. A null volume is unlimited. */
export interface Allowance {
  amount: Cents;
  volume: Centilitres | null;
}

export interface AccountShare {
  /** The most of this sale that the account can pay. */
  payable: Cents;
  /** Why that is not all that is outstanding. */
  limit: 'accountBlocked' | 'accountInUse' | 'productNotAllowed' | 'dailyLimitReached' | 'notEnoughFunds' | null;
}

export type Vehicle = Pick<AccountUse, 'plate' | 'odometer'>;

/** What the fuel costs in money: points cannot make it dearer than the whole sale. */
function fuelCost(sale: Sale): number {
  const fuel = fuelLineOf(sale);
  return fuel ? Math.min(lineNet(fuel), sale.total) : 0;
}

/** The litres that an amount pays for. An account's money goes to the fuel first, so a split cannot hide litres from its limit. */
export function volumePaidBy(sale: Sale, amount: number): Centilitres {
  const volume = fuelLineOf(sale)?.quantity ?? 0;
  const cost = fuelCost(sale);
  return centilitres(amount >= cost ? volume : scaleHalfUp(volume, amount, cost));
}

export function accountShare(sale: Sale, account: Account, allowance: Allowance): AccountShare {
  if (account.blocked) return { payable: cents(0), limit: 'accountBlocked' };
  if (sale.accountUse) return { payable: cents(0), limit: 'accountInUse' };
  const allowed = sale.lines.filter(line => paysFor(account, line.productId));
  const volume = fuelLineOf({ lines: allowed })?.quantity ?? 0;
  const bounds: [AccountShare['limit'], number][] = [
    [null, outstanding(sale)],
    ['productNotAllowed', sumCents(allowed.map(lineNet))],
    [
      'dailyLimitReached',
      allowance.volume === null || volume <= allowance.volume ? Infinity : scaleDown(fuelCost(sale), allowance.volume, volume),
    ],
    ['notEnoughFunds', Math.max(0, allowance.amount)],
  ];
  const [limit, payable] = bounds.reduce((least, bound) => (bound[1] < least[1] ? bound : least));
  return { payable: cents(payable), limit };
}

/** Records which account and vehicle pay `amount` of a sale. */
export function accountUseFor(sale: Sale, account: Account, { plate, odometer }: Vehicle, amount: Cents, day: string): AccountUse {
  if (account.customerId !== sale.customerId) refuse('accountNotTheirs');
  if (account.vehiclePlates.length > 0 && !account.vehiclePlates.includes(plate ?? '')) refuse('plateNeeded');
  const paysFuel = paysFor(account, fuelLineOf(sale)?.productId);
  return {
    accountId: account.id,
    method: account.type === 'client' ? 'clientAccount' : 'commercialAccount',
    plate,
    odometer,
    volume: paysFuel ? volumePaidBy(sale, amount) : centilitres(0),
    day,
  };
}
