import type { Page } from '@pumpside/domain/api/endpoint';
import type { ProductName } from '@pumpside/domain/api/products';
import type { createRule, listRules, ManagedRule, RuleTerms, updateRule } from '@pumpside/domain/api/rules';
import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import { audit } from '../audit/audit';
import { changesBetween } from '../audit/changes';
import { productNameFields, readProductNames } from '../catalogue/queries';
import { product } from '../catalogue/schema';
import type { Queryable, Transaction } from '../database/connect';
import { updateVersioned } from '../database/updateVersioned';
import { HttpError } from '../http/errors';
import { keyset, matching, NO_CURSOR } from '../management/paging';
import { found, type BodyOf, type Manager, type QueryOf } from '../management/records';
import { ruleFields } from '../pull/fields';
import { discountRule } from './schema';

function selectRules(db: Queryable, { stationId }: Manager, where: SQL | undefined, cursor: SQL<string> = NO_CURSOR) {
  return db
    .select({
      ...ruleFields,
      value: sql<ManagedRule['value']>`${discountRule.value}`,
      product: productNameFields,
      version: discountRule.version,
      cursor,
    })
    .from(discountRule)
    .leftJoin(product, eq(product.id, discountRule.productId))
    .where(and(eq(discountRule.stationId, stationId), where));
}

export async function readRules(db: Queryable, manager: Manager, query: QueryOf<typeof listRules>): Promise<Page<ManagedRule>> {
  const page = keyset([discountRule.active, discountRule.priority, discountRule.id], query, 'desc');
  const covers = query.covering ? or(isNull(discountRule.productId), eq(discountRule.productId, query.covering)) : undefined;
  const words = matching(sql`concat_ws(' ', ${product.searchKey}, ${discountRule.tier})`, query.search);
  const rows = await selectRules(db, manager, and(page.after, covers, words), page.cursor)
    .orderBy(...page.order)
    .limit(page.limit);
  return page.pageOf(rows) as Page<ManagedRule>;
}

export async function readRule(db: Queryable, manager: Manager, id: string): Promise<ManagedRule> {
  return found(await selectRules(db, manager, eq(discountRule.id, id))) as ManagedRule;
}

/** A rule as the audit log tells it. The name of a figure says its unit. */
function told({ kind, value, tier, priority, active }: RuleTerms, item: ProductName | null): Record<string, unknown> {
  const off = { percentOff: kind === 'percent' ? value : null, perLitreOff: kind === 'perLitre' ? value : null };
  return { ...off, product: item?.name ?? null, tier, priority, active };
}

async function productOf(tx: Transaction, { kind, productId }: RuleTerms): Promise<ProductName | null> {
  const [item = null] = await readProductNames(tx, productId === null ? [] : [productId]);
  if (kind === 'perLitre' && item?.kind === 'goods') throw new HttpError(422, 'notSoldByLitre', 'This product is not sold by the litre.');
  return item;
}

export async function addRule(tx: Transaction, manager: Manager, rule: BodyOf<typeof createRule>): Promise<void> {
  const item = await productOf(tx, rule);
  await tx.insert(discountRule).values({ ...rule, stationId: manager.stationId });
  await audit(tx, manager, 'rule.created', { id: rule.id, name: item?.name ?? '' }, told(rule, item));
}

export async function editRule(tx: Transaction, manager: Manager, id: string, edit: BodyOf<typeof updateRule>): Promise<void> {
  const { version, ...terms } = edit;
  const before = await readRule(tx, manager, id);
  const item = await productOf(tx, edit);
  await updateVersioned(tx, discountRule, { where: eq(discountRule.id, id), version, set: terms });
  const changes = changesBetween(told(before, before.product), told(edit, item));
  await audit(tx, manager, 'rule.changed', { id, name: item?.name ?? '' }, changes);
}
