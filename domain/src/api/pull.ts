import { z } from 'zod';
import { accountSchema, customerSchema, nozzleMappingSchema, productSchema, stationSchema } from '../catalogue';
import { instantSchema, textSchema } from '../fields';
import { couponSchema, discountRuleSchema } from '../promotions';
import { employeeSchema } from '../staff';
import { pushReplySchema } from './outbox';

export const pullQuerySchema = z.object({
  /** The `nextSince` of the last finished pull. Without it everything is sent. */
  since: instantSchema.optional(),
  /** The `nextPage` of the page before, sent with the same `since`. */
  page: textSchema(1000).optional(),
  /** The most records on a page. */
  limit: z.coerce.number().int().min(1).max(20_000).default(10_000),
});

export const cataloguePageSchema = z.object({
  /** The station, its staff and its nozzles come whole on every page. */
  station: stationSchema,
  employees: z.array(employeeSchema),
  nozzles: z.array(nozzleMappingSchema),

  /** What changed, paged in this order so that a new till can sell before its customers have arrived. Nothing is ever deleted. */
  discountRules: z.array(discountRuleSchema),
  products: z.array(productSchema),
  coupons: z.array(couponSchema),
  accounts: z.array(accountSchema),
  customers: z.array(customerSchema),

  /** Null on the last page. */
  nextPage: z.string().nullable(),
  /** Fixed before the first page is read, and good once the last is stored. */
  nextSince: instantSchema,
  /** About how many records the whole pull has. */
  total: z.int(),
  /** How many of this till's items the server has, accepted or disputed. Fewer than the till has had answered means a restored backup. */
  itemsReceived: z.int(),
  /** This till's refused items that have been accepted since, each with the reply that it would now get. */
  disputesEnded: z.array(pushReplySchema),
  /** Changes when the database is restored from a backup, after which `since` and revisions mean nothing. */
  epoch: z.string(),
  serverTime: instantSchema,
});
export type CataloguePage = z.infer<typeof cataloguePageSchema>;
