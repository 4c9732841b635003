import {
  batchSizeSchema,
  chosenCodeSchema,
  COUPON_VALUES,
  type CouponBatch,
  type CouponTerms,
  type IssuedCoupon,
} from '@pumpside/domain/api/coupons';
import { productNameSchema, trimmedNameSchema, type ProductName } from '@pumpside/domain/api/products';
import { dayIn } from '@pumpside/domain/days';
import { cents } from '@pumpside/domain/money';
import { addDays, boundsIn, periodSchema } from '@pumpside/domain/period';
import { z } from 'zod';
import { typedBriefly } from '@/features/management/typedBriefly';
import { blankOr, typedCents, typedDecimal } from '@/shared/forms/typed';
import type { Format } from '@/shared/locales/createFormat';

/** What was issued: one code, or a batch of them. */
export type Issue = IssuedCoupon | CouponBatch;
export type IssueKind = 'single' | 'batch';

export const isBatch = (issue: Issue): issue is CouponBatch => 'size' in issue;

export type CouponForm = Record<'code' | 'name' | 'size' | 'value' | 'minTotal' | 'from' | 'to', string> & {
  issue: IssueKind;
  kind: CouponTerms['kind'];
  product: ProductName | null;
  singleUse: boolean;
};

const conditions = z.object({ product: productNameSchema.nullable(), minTotal: blankOr(typedCents) });

const schema = z
  .discriminatedUnion('issue', [
    z.object({ issue: z.literal('single'), code: blankOr(chosenCodeSchema), singleUse: z.boolean() }),
    z.object({ issue: z.literal('batch'), name: trimmedNameSchema, size: typedDecimal(0, batchSizeSchema) }),
  ])
  .and(
    z.discriminatedUnion('kind', [
      conditions.extend({ kind: z.literal('percent'), value: typedDecimal(3, COUPON_VALUES.percent) }),
      conditions.extend({ kind: z.literal('fixed'), value: typedDecimal(2, COUPON_VALUES.fixed) }),
      conditions.extend({
        kind: z.literal('productFree'),
        value: typedDecimal(2, COUPON_VALUES.productFree),
        product: conditions.shape.product.refine(Boolean, 'common:invalid.choose'),
      }),
    ])
  )
  .and(periodSchema);

export type CouponDraft = z.output<typeof schema>;
export const couponFormSchema = schema as z.ZodType<CouponDraft> as z.ZodType<CouponDraft, CouponForm>;

export function blankCouponForm(issue: IssueKind, today: string): CouponForm {
  const terms = { kind: 'percent', value: '', product: null, minTotal: '', from: today, to: addDays(today, 30) } as const;
  return { ...terms, issue, code: '', singleUse: true, name: '', size: '100' };
}

export function couponFormOf(issue: Issue, format: Format, timeZone: string): CouponForm {
  const { kind, value, minTotal, validFrom, validTo } = issue.terms;
  return {
    ...blankCouponForm('single', dayIn(timeZone, validFrom)),
    ...(isBatch(issue) && { issue: 'batch', name: issue.name }),
    kind,
    value: kind === 'fixed' ? format.typed(value, 2) : typedBriefly(format, value, kind === 'percent' ? 3 : 2),
    product: issue.product,
    minTotal: minTotal > 0 ? format.typed(minTotal, 2) : '',
    to: dayIn(timeZone, validTo),
  };
}

/** A coupon runs for whole days. An end whose day is untouched keeps its time, so that an edit does not revive one that was ended early. */
export function termsOf(draft: CouponDraft, timeZone: string, before?: CouponTerms): CouponTerms {
  const { first, last } = boundsIn(timeZone, draft);
  const kept = (at: string | undefined, day: string): string | false => at !== undefined && dayIn(timeZone, at) === day && at;
  return {
    kind: draft.kind,
    value: draft.value,
    productId: draft.product?.id ?? null,
    minTotal: draft.minTotal ?? cents(0),
    validFrom: kept(before?.validFrom, draft.from) || first,
    validTo: kept(before?.validTo, draft.to) || last,
  };
}
