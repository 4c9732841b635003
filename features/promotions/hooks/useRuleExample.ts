import { getProduct } from '@pumpside/domain/api/products';
import { listRules } from '@pumpside/domain/api/rules';
import { useGrades } from '@/features/catalogue/hooks/useGrades';
import { isPriced, type PricedProduct } from '@/features/catalogue/hooks/usePriceChange';
import { useServerData } from '@/features/management/hooks/useServer';
import { useNow } from '@/shared/hooks/useNow';
import { exampleOf, type RuleExample } from '../ruleExample';
import { ruleFormSchema, type RuleForm } from '../ruleForm';

/** Null until the form holds a whole rule. A rule for any product is shown on the first fuel grade. */
export function useRuleExample(
  form: RuleForm,
  ruleId: string | undefined
): (RuleExample & { product: PricedProduct; totalAlone: number }) | null {
  const now = useNow(null);
  const firstGrade = useGrades().data?.items.find(({ active }) => active);
  const id = (form.product ?? firstGrade)?.id;
  const product = useServerData(getProduct, id ? { params: { id } } : null).data;
  const rules = useServerData(listRules, id ? { query: { covering: id, limit: 200 } } : null).data;
  const draft = ruleFormSchema.safeParse(form).data;
  if (!draft || !rules || !product || !isPriced(product)) return null;
  const others = rules.items.filter(rule => rule.id !== ruleId);
  return { product, totalAlone: exampleOf(draft, [], product, now).total, ...exampleOf(draft, others, product, now) };
}
