import type { ReviewItem } from '../forecourt/review';
import { groupsOf } from '../groups';
import type { TopUp } from '../loyalty/topUp';
import { centilitres, cents, sumBy, type Cents } from '../money';
import { lineValue } from '../pricing/lines';
import { netPaid, sumOf } from '../sale/balance';
import type { Payment, Refund } from '../sale/payment';
import { fuelLineOf, type Sale, type WriteOff } from '../sale/sale';
import type { GoodsReturn, SaleVoid } from './corrections';
import { fuelTotals, meterChecks, type Meters } from './fuelTotals';
import type { Flow, ShiftReport, ShiftTotals, Tally } from './report';
import { isWrittenOffWhole } from './returns';
import type { CashMovement } from './shift';

export interface ShiftRecords {
  /** Every settled sale, voided or not. */
  sales: readonly Sale[];
  voids: readonly SaleVoid[];
  returns: readonly GoodsReturn[];
  topUps: readonly Pick<TopUp, 'method' | 'amount'>[];
  movements: readonly Pick<CashMovement, 'kind' | 'amount'>[];
  /** Those raised in the shift. */
  reviews: readonly ReviewItem[];
}

type Method = Payment['method'];

const tallyOf = (items: readonly { amount: Cents }[]): Tally => ({ count: items.length, amount: sumOf(items) });
const tallyBy = <Item>(items: readonly Item[], figure: (item: Item) => number): Tally => ({
  count: items.length,
  amount: sumBy(items, figure),
});
const refundsOf = (records: readonly { refunds: Refund[] }[]): Refund[] => records.flatMap(({ refunds }) => refunds);
const paymentsOf = (sales: readonly Sale[]): Payment[] => sales.flatMap(({ payments }) => payments);
const through = (method: Method, transfers: readonly Pick<Payment, 'method' | 'amount'>[]): Cents =>
  sumOf(transfers.filter(transfer => transfer.method === method));

function notVoided({ sales, voids }: ShiftRecords): Sale[] {
  const voided = new Set(voids.map(({ saleId }) => saleId));
  return sales.filter(({ id }) => !voided.has(id));
}

function netTax(sales: readonly Sale[], returns: readonly GoodsReturn[]): ShiftTotals['tax'] {
  const returned = returns.flatMap(({ tax }) => tax).map(({ rate, gross, amount }) => ({ rate, gross: -gross, amount: -amount }));
  return groupsOf([...sales.flatMap(({ tax }) => tax), ...returned], line => line.rate)
    .map(lines => ({ rate: lines[0].rate, gross: sumBy(lines, line => line.gross), amount: sumBy(lines, line => line.amount) }))
    .sort((a, b) => a.rate - b.rate);
}

export function shiftTotals(records: ShiftRecords): ShiftTotals {
  const { voids, returns, topUps, movements, reviews } = records;
  const standing = notVoided(records);
  const sold = standing.filter(sale => sale.lines.length > 0 && !isWrittenOffWhole(sale));
  const lines = sold.flatMap(sale => sale.lines);
  const refundsGiven = refundsOf(records.sales).filter(({ state }) => state === 'given');

  const takingsBy = (method: Method): Cents => cents(through(method, paymentsOf(sold)) - through(method, refundsOf([...sold, ...returns])));
  const moved = (kind: CashMovement['kind']): Tally => tallyOf(movements.filter(movement => movement.kind === kind));
  const flowOf = (method: Method): Flow => ({
    sales: through(method, paymentsOf(records.sales)),
    topUps: through(method, topUps),
    refunds: through(method, refundsGiven),
    voids: through(method, refundsOf(voids)),
    returns: through(method, refundsOf(returns)),
  });
  const writtenOff = (kind: WriteOff['kind']): ShiftTotals['writeOffs'][typeof kind] => {
    const sales = standing.filter(sale => sale.writeOff?.kind === kind);
    const volume = centilitres(sumBy(sales.filter(isWrittenOffWhole), sale => fuelLineOf(sale)?.quantity ?? 0));
    return { ...tallyBy(sales, sale => sale.writeOff?.amount ?? 0), volume };
  };

  return {
    sales: {
      ...tallyBy(sold, netPaid),
      fuel: sumBy(lines, line => (line.kind === 'fuel' ? lineValue(line) : 0)),
      goods: sumBy(lines, line => (line.kind === 'goods' ? lineValue(line) : 0)),
      unpaid: sumBy(sold, sale => sale.waived + (sale.writeOff?.amount ?? 0)),
    },
    discounts: { rules: sumBy(lines, line => line.ruleDiscount), coupons: sumBy(lines, line => line.discount - line.ruleDiscount) },
    returns: tallyBy(returns, ({ total }) => total),
    takings: cents(sumBy(sold, netPaid) - sumBy(returns, ({ total }) => total)),
    methods: {
      cash: takingsBy('cash'),
      card: takingsBy('card'),
      clientAccount: takingsBy('clientAccount'),
      commercialAccount: takingsBy('commercialAccount'),
    },
    operators: groupsOf(sold, sale => sale.operator.id)
      .map(sales => ({ ...sales[0].operator, ...tallyBy(sales, netPaid) }))
      .sort((a, b) => b.amount - a.amount || (a.id < b.id ? -1 : 1)),
    ...fuelTotals({ sales: standing, reviews }),
    tax: netTax(sold, returns),
    points: {
      earned: sumBy(standing, sale => sale.pointsEarned),
      redeemed: sumBy(standing, sale => sale.pointsRedeemed),
      restored: sumBy(returns, ({ pointsRestored }) => pointsRestored),
      takenBack: sumBy(returns, ({ pointsTakenBack }) => pointsTakenBack),
    },
    topUps: tallyOf(topUps),
    voids: tallyBy(voids, ({ refunds }) => sumOf(refunds)),
    refunds: tallyOf(refundsGiven),
    unclaimedRefunds: tallyOf(refundsOf(records.sales).filter(({ state }) => state === 'unclaimed')),
    writeOffs: { driveOff: writtenOff('driveOff'), pumpTest: writtenOff('pumpTest'), voidedFuel: writtenOff('voidedFuel') },
    movements: { safeDrop: moved('safeDrop'), paidIn: moved('paidIn'), paidOut: moved('paidOut') },
    cash: flowOf('cash'),
    card: flowOf('card'),
  };
}

export function shiftReport(records: ShiftRecords, meters: Meters): ShiftReport {
  return { ...shiftTotals(records), meters: meterChecks({ sales: notVoided(records), reviews: records.reviews }, meters) };
}

export const netFlow = ({ sales, topUps, refunds, voids, returns }: Flow): Cents => cents(sales + topUps - refunds - voids - returns);

/** A cash payment's amount is already less its change. A refund that nobody claimed is still in the drawer. */
export function expectedCash(openingFloat: Cents, { cash, movements }: Pick<ShiftTotals, 'cash' | 'movements'>): Cents {
  return cents(openingFloat + netFlow(cash) + movements.paidIn.amount - movements.safeDrop.amount - movements.paidOut.amount);
}
