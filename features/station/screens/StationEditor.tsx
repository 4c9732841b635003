import { stationDetailsSchema, type StationSettings } from '@pumpside/domain/api/station';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorPage } from '@/features/management/components/EditorFrame';
import { useEditor } from '@/features/management/hooks/useEditor';
import { typedBriefly } from '@/features/management/typedBriefly';
import { worded } from '@/features/sign-in/forms';
import { Card } from '@/shared/components/Card';
import { KeyValue } from '@/shared/components/KeyValue';
import { DecimalField } from '@/shared/forms/DecimalField';
import { TextField } from '@/shared/forms/TextField';
import { typedPercent } from '@/shared/forms/typed';
import { useFormat } from '@/shared/hooks/useFormat';
import { useSaveStation } from '../hooks/useSaveStation';

const schema = stationDetailsSchema.extend({
  taxRate: typedPercent,
  timeZone: worded(stationDetailsSchema.shape.timeZone, 'sign-in:invalid.timeZone'),
});

export function StationEditor({ settings, onSaved }: { settings: StationSettings; onSaved?(): void }): ReactNode {
  const { t } = useTranslation('station');
  const format = useFormat();
  const save = useSaveStation();
  const { version, currencyFixed, ...details } = settings;
  const editor = useEditor({
    schema,
    values: { ...details, taxRate: typedBriefly(format, details.taxRate, 3) },
    save: edited => save({ ...edited, version }).then(onSaved),
    refusals: { unsupportedCurrency: 'currency' },
  });
  const labels = t('field', { returnObjects: true });
  const field = <Name extends keyof typeof labels>(name: Name) => ({
    control: editor.control,
    name,
    label: labels[name],
    hint: t(`hint.${name}`) as string,
  });
  return (
    <EditorPage editor={editor} labels={labels}>
      <Card title={t('about')}>
        <TextField {...field('name')} autoCapitalize="words" />
        <DecimalField {...field('taxRate')} suffix="%" />
        <TextField {...field('timeZone')} autoCapitalize="none" />
        {currencyFixed ? (
          <KeyValue variant="body" label={labels.currency} value={details.currency} />
        ) : (
          <TextField {...field('currency')} autoCapitalize="characters" />
        )}
      </Card>
      <Card title={t('receipts')}>
        <TextField {...field('sellerName')} autoCapitalize="words" />
        <TextField {...field('address')} multiline numberOfLines={3} />
        <TextField {...field('taxNumber')} autoCapitalize="characters" />
        <TextField {...field('footer')} multiline numberOfLines={2} />
      </Card>
    </EditorPage>
  );
}
