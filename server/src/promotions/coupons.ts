import type { CouponTerms, createCoupon, IssuedCoupon, Offer, updateCoupon } from '@pumpside/domain/api/coupons';
import type { Page, PageQuery } from '@pumpside/domain/api/endpoint';
import { barcodeKey, codeKey } from '@pumpside/domain/codes';
import { and, eq, isNull, like, or, type SQL } from 'drizzle-orm';
import { audit } from '../audit/audit';
import { changesBetween } from '../audit/changes';
import { randomCode } from '../auth/secrets';
import { productNameFields, readProductNames } from '../catalogue/queries';
import { product } from '../catalogue/schema';
import { customer, customerDetails } from '../customers/schema';
import type { Queryable, Transaction } from '../database/connect';
import { updateVersioned } from '../database/updateVersioned';
import { HttpError, notFound } from '../http/errors';
import { keyset, literally, NO_CURSOR } from '../management/paging';
import { checkOwner, found, ownedBy, type BodyOf, type Manager } from '../management/records';
import { coupon } from './schema';

/** About 59 bits, so that trying codes at the counter finds none. */
export const newCouponCode = (): string => randomCode(12);

const { kind, value, productId, minTotal, validFrom, validTo } = coupon;
/** Select them from `coupon` with `product` joined to it. */
export const offerFields = { terms: { kind, value, productId, minTotal, validFrom, validTo }, product: productNameFields };

/** Terms as the audit log tells them. The name of a figure says its unit. */
export function told({ terms: { kind, value, productId, ...rest }, product }: Pick<Offer, 'terms' | 'product'>): Record<string, unknown> {
  const figure = (wanted: CouponTerms['kind']): number | null => (kind === wanted ? value : null);
  return {
    percentOff: figure('percent'),
    amountOff: figure('fixed'),
    freeQuantity: figure('productFree'),
    product: product?.name ?? null,
    ...rest,
  };
}

export async function withProduct(tx: Transaction, terms: CouponTerms): Promise<Pick<Offer, 'terms' | 'product'>> {
  const [item = null] = await readProductNames(tx, terms.productId === null ? [] : [terms.productId]);
  if (terms.kind === 'productFree' && item?.kind === 'goods' && terms.value % 100 !== 0) {
    throw new HttpError(422, 'wholePiecesOnly', 'Give a whole number of pieces.');
  }
  return { terms, product: item };
}

function selectCoupons(db: Queryable, manager: Manager, cursor: SQL<string> = NO_CURSOR) {
  const { code: id, singleUse, usedAt, batchId, version } = coupon;
  const own = { id, singleUse, usedAt, batchId, version, ownedBy: ownedBy(coupon.stationId, manager) };
  return db
    .select({ ...own, ...offerFields, customerName: customerDetails.name, cursor })
    .from(coupon)
    .leftJoin(product, eq(product.id, coupon.productId))
    .leftJoin(customerDetails, eq(customerDetails.customerId, coupon.customerId));
}

export async function readCoupons(db: Queryable, manager: Manager, query: PageQuery): Promise<Page<IssuedCoupon>> {
  const page = keyset([coupon.createdAt, coupon.code], query, 'desc');
  const code = codeKey(query.search ?? '');
  const single = isNull(coupon.batchId);
  const rows = await selectCoupons(db, manager, page.cursor)
    .where(and(page.after, code ? or(and(single, like(coupon.code, `%${literally(code)}%`)), eq(coupon.code, code)) : single))
    .orderBy(...page.order)
    .limit(page.limit);
  return page.pageOf(rows);
}

export async function readCoupon(db: Queryable, manager: Manager, code: string): Promise<IssuedCoupon> {
  return found(await selectCoupons(db, manager).where(eq(coupon.code, codeKey(code))));
}

/** Resolves with the code. */
export async function issueCoupon(tx: Transaction, manager: Manager, wanted: BodyOf<typeof createCoupon>): Promise<string> {
  const { singleUse, customerId, terms } = wanted;
  const code = codeKey(wanted.code ?? newCouponCode());
  const offer = await withProduct(tx, terms);
  if (customerId !== null && !(await tx.$count(customer, eq(customer.id, customerId)))) throw notFound();

  const { rowCount } = await tx
    .insert(coupon)
    .values({ ...terms, code, singleUse, customerId, stationId: manager.stationId })
    .onConflictDoNothing();
  // One scanner reads all three kinds of code.
  const scansAsOther =
    (await tx.$count(product, eq(product.barcodeKey, barcodeKey(code)))) || (await tx.$count(customer, eq(customer.cardCode, code)));
  if (rowCount === 0 || scansAsOther) throw new HttpError(409, 'codeTaken', 'A coupon, product or card already has this code.');

  await audit(tx, manager, 'coupon.created', { id: code, name: code }, { ...told(offer), singleUse });
  return code;
}

export async function editCoupon(
  tx: Transaction,
  manager: Manager,
  code: string,
  { version, terms }: BodyOf<typeof updateCoupon>
): Promise<void> {
  const before = await readCoupon(tx, manager, code);
  checkOwner(before);
  if (before.batchId !== null) throw new HttpError(422, 'partOfBatch', 'This code is changed with its batch.');
  const offer = await withProduct(tx, terms);
  await updateVersioned(tx, coupon, { where: eq(coupon.code, before.id), version, set: terms });
  await audit(tx, manager, 'coupon.changed', { id: before.id, name: before.id }, changesBetween(told(before), told(offer)));
}
