import { createRule, updateRule, type ManagedRule } from '@pumpside/domain/api/rules';
import { tierSchema } from '@pumpside/domain/catalogue';
import { isLargeJump } from '@pumpside/domain/priceJump';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductField } from '@/features/catalogue/screens/ProductField';
import { EditorPage } from '@/features/management/components/EditorFrame';
import { JumpDialog } from '@/features/management/components/JumpDialog';
import { useEditor } from '@/features/management/hooks/useEditor';
import { useRequestId } from '@/features/management/hooks/useRequestId';
import { useSecondLook } from '@/features/management/hooks/useSecondLook';
import { useServer } from '@/features/management/hooks/useServer';
import { Card } from '@/shared/components/Card';
import { Row } from '@/shared/components/Stack';
import { ChoiceField } from '@/shared/forms/ChoiceField';
import { DecimalField } from '@/shared/forms/DecimalField';
import { SwitchField } from '@/shared/forms/SwitchField';
import { useFormat } from '@/shared/hooks/useFormat';
import { ExampleCard, purchaseText } from '../components/ExampleCard';
import { useRuleExample } from '../hooks/useRuleExample';
import { ruleFormOf, ruleFormSchema } from '../ruleForm';
import { tierText } from '../wording';

export function RulePage({ rule, onCreated }: { rule: ManagedRule | null; onCreated(id: string): void }): ReactNode {
  const { t } = useTranslation('promotions');
  const call = useServer();
  const id = useRequestId();
  const format = useFormat();
  const look = useSecondLook();
  const editor = useEditor({
    schema: ruleFormSchema,
    values: ruleFormOf(rule, format),
    async save(terms): Promise<unknown> {
      // Typing 10 for ten cents a litre would give the fuel away.
      const large = terms.active && example && isLargeJump(example.product.kind, example.subtotal, example.totalAlone);
      if (large && !look.passes({ before: example.subtotal, after: example.totalAlone })) return false;
      return rule
        ? call(updateRule, { params: { id: rule.id }, body: { ...terms, version: rule.version } })
        : onCreated((await call(createRule, { body: { ...terms, id } })).id);
    },
    refusals: { notSoldByLitre: 'product' },
  });
  const { control } = editor;
  const form = editor.form.watch();
  const example = useRuleExample(form, rule?.id);

  const labels = t('rule.field', { returnObjects: true });
  const kindText = (kind: ManagedRule['kind']): string => t(`kind.${kind}`);
  const anyLabel = t(`rule.any.${form.kind}`);
  const kinds = (['perLitre', 'percent'] as const).map(value => ({ value, label: kindText(value) }));
  const tiers = [null, ...tierSchema.options].map(value => ({ value, label: tierText(value) }));
  return (
    <EditorPage editor={editor} labels={labels} show={{ kind: kindText, tier: tierText, product: product => product?.name ?? anyLabel }}>
      <Card title={rule ? undefined : t('rule.new')}>
        <ChoiceField control={control} name="kind" label={labels.kind} options={kinds} />
        <Row align="flex-start">
          <DecimalField
            grow
            control={control}
            name="value"
            label={t(`value.${form.kind}`)}
            suffix={form.kind === 'percent' ? '%' : undefined}
          />
          <DecimalField grow control={control} name="priority" label={labels.priority} hint={t('rule.priorityHint')} inputMode="numeric" />
        </Row>
        <ProductField control={control} name="product" label={labels.product} anyLabel={anyLabel} fuelOnly={form.kind === 'perLitre'} />
        <ChoiceField control={control} name="tier" label={labels.tier} options={tiers} layout="wrap" />
        {rule && <SwitchField control={control} name="active" label={labels.active} />}
      </Card>
      <ExampleCard example={example} tier={form.tier} />
      {example && <JumpDialog look={look} name={purchaseText(example, format)} shown={format.money} onConfirmed={editor.submit} />}
    </EditorPage>
  );
}
