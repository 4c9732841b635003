import { createCustomer, updateCustomer, type ManagedCustomer } from '@pumpside/domain/api/customers';
import { tierSchema, type Tier } from '@pumpside/domain/catalogue';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { ContactFields } from '@/features/loyalty/components/ContactFields';
import { contactFormSchema } from '@/features/loyalty/contactForm';
import { EditorDialog } from '@/features/management/components/EditorFrame';
import { useEditor } from '@/features/management/hooks/useEditor';
import { useRequestId } from '@/features/management/hooks/useRequestId';
import { useServer } from '@/features/management/hooks/useServer';
import { ChoiceField } from '@/shared/forms/ChoiceField';
import { SwitchField } from '@/shared/forms/SwitchField';

const schema = contactFormSchema.extend({ tier: tierSchema, blocked: z.boolean() });

interface Props {
  /** Null enrols a new one. */
  customer: ManagedCustomer | null;
  onSaved(id: string): void;
  onClose(): void;
}

export function CustomerDialog({ customer, onSaved, onClose }: Props): ReactNode {
  const { t } = useTranslation(['customers', 'loyalty']);
  const call = useServer();
  const newId = useRequestId();
  const { id = newId, name = '', email, phone, tier = 'basic', blocked = false } = customer ?? {};
  const editor = useEditor({
    schema,
    values: { name, email: email ?? '', phone: phone ?? '', tier, blocked },
    async save(edit) {
      if (customer) await call(updateCustomer, { params: { id }, body: { ...edit, version: customer.version } });
      else await call(createCustomer, { body: { ...edit, id } });
      onSaved(id);
    },
    refusals: { phoneTaken: 'phone' },
  });
  const { control } = editor;
  const labels = t('field', { returnObjects: true });
  const tierText = (value: Tier): string => t(`loyalty:tier.${value}`);
  return (
    <EditorDialog editor={editor} title={t(customer ? 'edit' : 'new')} labels={labels} show={{ tier: tierText }} onClose={onClose}>
      <ContactFields control={control} />
      <ChoiceField
        control={control}
        name="tier"
        label={labels.tier}
        options={tierSchema.options.map(value => ({ value, label: tierText(value) }))}
      />
      {customer && <SwitchField control={control} name="blocked" label={labels.blocked} hint={t('blockedHint')} />}
    </EditorDialog>
  );
}
