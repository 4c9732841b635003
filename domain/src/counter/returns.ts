import { cents, quantity, scaleHalfUp, spread, sumCents, type Cents, type Quantity } from '../money';
import { lineNet } from '../pricing/lines';
import { taxIncluded } from '../pricing/tax';
import type { TaxLine } from '../pricing/types';
import { netPaid, planRefunds } from '../sale/balance';
import { isSettled, type Sale, type SaleLine } from '../sale/sale';
import { NO_SPENDING, type Spending } from '../spending';
import type { GoodsReturn } from './corrections';
import { refuse } from './refuse';

/** How much of each line comes back, by the line's id. */
export type ReturnPicks = Readonly<Record<string, Quantity>>;

export type PricedReturn = Pick<GoodsReturn, 'lines' | 'tax' | 'total' | 'pointsRestored' | 'pointsTakenBack' | 'refunds'>;

export interface ReturnableLine {
  line: SaleLine;
  /** What has not come back yet. */
  left: Quantity;
  /** What the whole line was paid with. */
  money: Cents;
  points: number;
}

/** The goods that can still come back. What the station waived or wrote off is taken off the fuel first. */
export function returnableLines(sale: Sale, earlier: readonly PricedReturn[]): ReturnableLine[] {
  if (sale.state !== 'completed' || !isSettled(sale) || isWrittenOffWhole(sale)) return [];
  const goods = sale.lines.filter(({ kind }) => kind === 'goods');
  const paid = netPaid(sale) + sale.pointsRedeemed;
  const paidForGoods = cents(Math.min(paid, sumCents(goods.map(lineNet))));
  const worths = spread(paidForGoods, goods.map(lineNet));
  const pointShares = spread(cents(sale.pointsRedeemed), [...worths, paid - paidForGoods]);
  const returned = earlier.flatMap(({ lines }) => lines);

  return goods.flatMap((line, index) => {
    const left = quantity(returned.reduce<number>((rest, back) => rest - (back.lineId === line.id ? back.quantity : 0), line.quantity));
    const points = pointShares[index] ?? 0;
    return left > 0 ? { line, left, money: cents((worths[index] ?? 0) - points), points } : [];
  });
}

/** Nothing was paid for it, so it is a loss and not a sale. */
export const isWrittenOffWhole = (sale: Sale): boolean => sale.writeOff !== null && netPaid(sale) === 0 && sale.pointsRedeemed === 0;

/**
 * Prices a return at what was really paid. Each figure is the share of all that has come back, less the share of what came back
 * before, so that partial returns add up to the whole, to the cent and the point.
 */
export function priceReturn(sale: Sale, earlier: readonly PricedReturn[], picks: ReturnPicks, newId: () => string): PricedReturn {
  const parts = returnableLines(sale, earlier).flatMap(({ line, left, money, points }) => {
    const picked = picks[line.id];
    if (!picked) return [];
    if (picked < 0 || picked % (line.unit === 'piece' ? 100 : 1) !== 0) refuse('invalidQuantity');
    if (picked > left) refuse('alreadyReturned');
    const before = line.quantity - left;
    const share = (whole: number): number => scaleHalfUp(whole, before + picked, line.quantity) - scaleHalfUp(whole, before, line.quantity);
    return { line, picked, money: share(money), points: share(points) };
  });
  if (parts.length < Object.values(picks).filter(Boolean).length) refuse('alreadyReturned');
  if (parts.length === 0) refuse('nothingPicked');

  const lines = parts.map(({ line: { id, productId, name, taxRate }, picked, money, points }) => ({
    lineId: id,
    productId,
    name,
    quantity: picked,
    amount: cents(money + points),
    taxRate,
  }));
  const total = sumCents(parts.map(({ money }) => money));
  const totalSoFar = total + sumCents(earlier.map(past => past.total));
  const takenBackSoFar = totalSoFar === 0 ? 0 : scaleHalfUp(sale.pointsEarned, totalSoFar, netPaid(sale));
  const refundsSoFar = [sale, ...earlier].flatMap(({ refunds }) => refunds);

  return {
    lines,
    total,
    tax: addedTax(
      earlier.flatMap(past => past.lines),
      lines
    ),
    pointsRestored: sumCents(parts.map(({ points }) => points)),
    pointsTakenBack: takenBackSoFar - sumCents(earlier.map(past => past.pointsTakenBack)),
    refunds: planRefunds({ payments: sale.payments, refunds: refundsSoFar }, total, newId),
  };
}

function addedTax(earlier: GoodsReturn['lines'], added: GoodsReturn['lines']): TaxLine[] {
  const taxOf = (lines: GoodsReturn['lines']): TaxLine[] =>
    taxIncluded(lines.map(({ taxRate, amount }) => ({ rate: taxRate, gross: amount })));
  const amountAt = (tax: TaxLine[], rate: number): number => tax.find(line => line.rate === rate)?.amount ?? 0;
  const [before, after] = [taxOf(earlier), taxOf([...earlier, ...added])];
  return taxOf(added).map(({ rate, gross }) => ({ rate, gross, amount: cents(amountAt(after, rate) - amountAt(before, rate)) }));
}

export function spendingOfReturn({ customerId, pointsRestored, pointsTakenBack, refunds }: GoodsReturn): Spending {
  const credited = refunds.find(({ accountId }) => accountId !== null);
  return {
    ...NO_SPENDING,
    customer: customerId === null ? null : { id: customerId, points: pointsRestored - pointsTakenBack },
    account: credited?.accountId ? { id: credited.accountId, amount: credited.amount, volume: 0, day: null } : null,
  };
}
