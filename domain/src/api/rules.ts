import { z } from 'zod';
import { tierSchema } from '../catalogue';
import { idSchema, uuidSchema } from '../fields';
import { percentSchema, unitPriceSchema } from '../money';
import { endpoint, pageOf, pageQuerySchema, versionSchema } from './endpoint';
import { productNameSchema } from './products';

export const RULE_VALUES = { percent: percentSchema.min(1), perLitre: unitPriceSchema.min(1) };
export const prioritySchema = z.int().min(0).max(9999);

const scope = z.object({ productId: idSchema.nullable(), tier: tierSchema.nullable(), priority: prioritySchema, active: z.boolean() });

const ruleWith = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.discriminatedUnion('kind', [
    scope.extend(shape).extend({ kind: z.literal('percent'), value: RULE_VALUES.percent }),
    scope.extend(shape).extend({ kind: z.literal('perLitre'), value: RULE_VALUES.perLitre }),
  ]);

export const ruleTermsSchema = ruleWith({});
export type RuleTerms = z.infer<typeof ruleTermsSchema>;

export const managedRuleSchema = ruleWith({ id: idSchema, product: productNameSchema.nullable(), version: versionSchema });
export type ManagedRule = z.infer<typeof managedRuleSchema>;

export const listRules = endpoint({
  method: 'GET',
  path: '/discount-rules',
  access: 'admin',
  summary: "List this station's rules, active ones and high priorities first. `covering` keeps those that can apply to a product",
  query: pageQuerySchema.extend({ covering: idSchema.optional() }),
  reply: pageOf(managedRuleSchema),
});

export const getRule = endpoint({
  method: 'GET',
  path: '/discount-rules/:id',
  access: 'admin',
  summary: 'Read a rule',
  reply: managedRuleSchema,
});

export const createRule = endpoint({
  method: 'POST',
  path: '/discount-rules',
  access: 'admin',
  summary: 'Create a rule for this station',
  body: ruleWith({ id: uuidSchema }),
  reply: managedRuleSchema,
});

export const updateRule = endpoint({
  method: 'PUT',
  path: '/discount-rules/:id',
  access: 'admin',
  summary: 'Change a rule',
  body: ruleWith({ version: versionSchema }),
  reply: managedRuleSchema,
});
