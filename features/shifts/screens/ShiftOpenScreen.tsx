import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useLocked } from '@/features/sign-in/hooks/useOperator';
import { AmountEntry } from '@/shared/components/AmountEntry';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Page } from '@/shared/components/Page';
import { Screen } from '@/shared/components/Screen';
import { typedCents } from '@/shared/forms/typed';
import { useField } from '@/shared/forms/useField';
import { useZodForm } from '@/shared/forms/useZodForm';
import { useOpenShift } from '../hooks/useShiftOpening';
import { TillStatus } from './TillStatus';

const floatForm = z.object({ float: z.string().min(1, 'shifts:open.floatMissing').pipe(typedCents) });

function FloatForm(): ReactNode {
  const { t } = useTranslation('shifts');
  const open = useOpenShift();
  const { control, handleSubmit } = useZodForm(floatForm, { float: '' });
  const { field, error } = useField({ control, name: 'float' });
  const submit = handleSubmit(open.run);
  return (
    <Card>
      <AmountEntry
        label={t('open.float')}
        hint={t('open.floatHint')}
        error={error ?? open.error}
        value={field.value}
        onChange={field.onChange}
        onSubmit={submit}
        action={<Button large label={t('open.submit')} busy={open.busy} onPress={submit} />}
      >
        <TillStatus title={t('open.title')} />
      </AmountEntry>
    </Card>
  );
}

/** Follows the PIN. Each operator counts the drawer for themselves, so a lock clears what was typed. */
export function ShiftOpenScreen(): ReactNode {
  return (
    <Screen>
      <Page width="dialog" centred>
        {!useLocked() && <FloatForm />}
      </Page>
    </Screen>
  );
}
