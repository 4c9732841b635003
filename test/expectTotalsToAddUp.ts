const sum = (items, pick) => items.reduce((total, item) => total + pick(item), 0);

/** The parts of a priced sale sum to the whole, to the cent. */
export function expectTotalsToAddUp({ lines, appliedCoupons, subtotal, discountTotal, pointsRedeemed, total, tax }) {
  expect(sum(lines, line => line.amount + line.pumpRounding)).toBe(subtotal);
  expect(sum(lines, line => line.discount)).toBe(discountTotal);
  expect(sum(lines, line => line.ruleDiscount) + sum(appliedCoupons, coupon => coupon.discount)).toBe(discountTotal);
  expect(subtotal - discountTotal - pointsRedeemed).toBe(total);
  expect(sum(tax, line => line.gross)).toBe(total + pointsRedeemed);
  expect(pointsRedeemed).toBeLessThanOrEqual(total);
  expect(
    lines.filter(line => !Number.isInteger(line.discount) || line.discount < 0 || line.discount > line.amount + line.pumpRounding)
  ).toEqual([]);
}
