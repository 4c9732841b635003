import { couponKindSchema, type CouponTerms } from '@pumpside/domain/api/coupons';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ProductField } from '@/features/catalogue/screens/ProductField';
import { DateField } from '@/features/management/components/DateField';
import { EditorDialog } from '@/features/management/components/EditorFrame';
import { Row } from '@/shared/components/Stack';
import { ChoiceField } from '@/shared/forms/ChoiceField';
import { DecimalField } from '@/shared/forms/DecimalField';
import { SwitchField } from '@/shared/forms/SwitchField';
import { TextField } from '@/shared/forms/TextField';
import type { CouponForm, Issue, IssueKind } from '../couponForm';
import { useCouponEditor } from '../hooks/useCouponEditor';

interface Props {
  /** What to change, or what kind to issue. */
  subject: Issue | IssueKind;
  /** A new coupon is listed on this customer's card. */
  customerId?: string;
  onSaved(id: string): void;
  onClose(): void;
}

export function CouponDialog({ subject, customerId, onSaved, onClose }: Props): ReactNode {
  const { t } = useTranslation('promotions');
  const editor = useCouponEditor(subject, customerId ?? null, onSaved);
  const { issue, kind, product } = editor.form.watch();
  const labels = t('coupon.field', { returnObjects: true });
  const field = (name: keyof CouponForm) => ({ control: editor.control, name, label: labels[name] });
  const kindText = (value: CouponTerms['kind']): string => t(`kind.${value}`);
  return (
    <EditorDialog
      editor={editor}
      title={t(typeof subject === 'string' ? `${issue}.new` : `${issue}.edit`)}
      labels={labels}
      show={{ kind: kindText, product: chosen => chosen?.name ?? t('coupon.wholeSale') }}
      onClose={onClose}
    >
      {issue === 'batch' && <TextField {...field('name')} hint={t('coupon.nameHint')} />}
      {subject === 'batch' && <DecimalField {...field('size')} inputMode="numeric" />}
      {subject === 'single' && <TextField {...field('code')} hint={t('coupon.codeHint')} autoCapitalize="characters" />}
      <ChoiceField {...field('kind')} options={couponKindSchema.options.map(value => ({ value, label: kindText(value) }))} layout="wrap" />
      <ProductField {...field('product')} anyLabel={kind === 'productFree' ? undefined : t('coupon.wholeSale')} />
      <Row align="flex-start">
        <DecimalField
          {...field('value')}
          grow
          label={t(`value.${kind === 'productFree' ? (product?.kind ?? 'goods') : kind}`)}
          suffix={kind === 'percent' ? '%' : undefined}
        />
        <DecimalField {...field('minTotal')} grow placeholder={t('coupon.noMinimum')} />
      </Row>
      <Row align="flex-start">
        <DateField {...field('from')} grow />
        <DateField {...field('to')} grow />
      </Row>
      {subject === 'single' && <SwitchField {...field('singleUse')} />}
    </EditorDialog>
  );
}
