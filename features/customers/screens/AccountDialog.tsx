import { openAccount, updateAccount, type ManagedAccount } from '@pumpside/domain/api/accounts';
import { productNameSchema, type ProductName } from '@pumpside/domain/api/products';
import { accountTypeSchema } from '@pumpside/domain/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorDialog } from '@/features/management/components/EditorFrame';
import { useEditor } from '@/features/management/hooks/useEditor';
import { useRequestId } from '@/features/management/hooks/useRequestId';
import { useServer } from '@/features/management/hooks/useServer';
import { Row } from '@/shared/components/Stack';
import { ChoiceField } from '@/shared/forms/ChoiceField';
import { DecimalField } from '@/shared/forms/DecimalField';
import { SwitchField } from '@/shared/forms/SwitchField';
import { TextField } from '@/shared/forms/TextField';
import { useField } from '@/shared/forms/useField';
import { useFormat } from '@/shared/hooks/useFormat';
import { accountFormOf, accountFormSchema, productsText, type AccountForm } from '../accountForm';
import { AllowedProducts } from './AllowedProducts';

interface Props {
  customerId: string;
  /** Null opens a new one. */
  account: ManagedAccount | null;
  grades: ProductName[];
  onClose(): void;
}

export function AccountDialog({ customerId, account, grades, onClose }: Props): ReactNode {
  const { t } = useTranslation(['customers', 'loyalty']);
  const call = useServer();
  const id = useRequestId();
  const editor = useEditor({
    schema: accountFormSchema,
    values: accountFormOf(account, productNameSchema.array().parse(grades), useFormat()),
    async save({ type, allowedProducts, ...rest }) {
      const terms = { ...rest, allowedProductIds: allowedProducts.map(product => product.id) };
      if (account) await call(updateAccount, { params: { id: account.id }, body: { ...terms, version: account.version } });
      else await call(openAccount, { body: { ...terms, id, customerId, type } });
      onClose();
    },
  });
  const labels = t('account.field', { returnObjects: true });
  const field = (name: keyof AccountForm) => ({ control: editor.control, name, label: labels[name] });
  const products = useField({ control: editor.control, name: 'allowedProducts' });
  const types = accountTypeSchema.options.map(value => ({ value, label: t(`account.type.${value}`) }));
  return (
    <EditorDialog
      editor={editor}
      title={account ? t(`loyalty:accountType.${account.type}`) : t('account.new')}
      labels={labels}
      show={{ allowedProducts: productsText }}
      onClose={onClose}
    >
      {!account && <ChoiceField {...field('type')} options={types} />}
      <Row align="flex-start">
        <DecimalField {...field('creditLimit')} grow />
        <DecimalField {...field('dailyVolumeLimit')} grow placeholder={t('account.noLimit')} />
      </Row>
      <SwitchField {...field('anyProduct')} hint={t('account.anyProductHint')} />
      {!editor.form.watch('anyProduct') && (
        <AllowedProducts
          grades={grades}
          value={editor.form.watch('allowedProducts')}
          onChange={products.field.onChange}
          error={products.error}
        />
      )}
      <TextField {...field('vehiclePlates')} hint={t('account.platesHint')} multiline autoCapitalize="characters" />
      {account && <SwitchField {...field('blocked')} hint={t('account.blockedHint')} />}
    </EditorDialog>
  );
}
