import { productNameSchema } from '@pumpside/domain/api/products';
import { prioritySchema, RULE_VALUES, type ManagedRule, type RuleTerms } from '@pumpside/domain/api/rules';
import { tierSchema } from '@pumpside/domain/catalogue';
import { z } from 'zod';
import { typedBriefly } from '@/features/management/typedBriefly';
import { typedDecimal } from '@/shared/forms/typed';
import type { Format } from '@/shared/locales/createFormat';

export type RuleForm = Pick<ManagedRule, 'kind' | 'product' | 'tier' | 'active'> & Record<'value' | 'priority', string>;

const scope = z.object({
  product: productNameSchema.nullable(),
  tier: tierSchema.nullable(),
  priority: typedDecimal(0, prioritySchema),
  active: z.boolean(),
});

export const ruleFormSchema: z.ZodType<RuleTerms, RuleForm> = z
  .discriminatedUnion('kind', [
    scope.extend({ kind: z.literal('percent'), value: typedDecimal(3, RULE_VALUES.percent) }),
    scope.extend({ kind: z.literal('perLitre'), value: typedDecimal(3, RULE_VALUES.perLitre) }),
  ])
  .transform(({ product, ...terms }) => ({ ...terms, productId: product?.id ?? null }));

export function ruleFormOf(rule: ManagedRule | null, format: Format): RuleForm {
  if (!rule) return { kind: 'perLitre', value: '', product: null, tier: null, priority: '1', active: true };
  const { kind, value, product, tier, priority, active } = rule;
  return {
    kind,
    product,
    tier,
    active,
    priority: String(priority),
    value: kind === 'percent' ? typedBriefly(format, value, 3) : format.typed(value, 3),
  };
}
