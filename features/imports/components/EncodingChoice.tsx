import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { Select } from '@/shared/components/Select';

export function EncodingChoice({ value, onChange }: { value: string; onChange(encoding: string): void }): ReactNode {
  const { t } = useTranslation('imports');
  const names = { [value]: t('encoding.detected', { name: value }), ...t('encoding.names', { returnObjects: true }) };
  return (
    <Card gap="sm">
      <Notice tone="warning" message={t('encoding.guessed')} />
      <Select
        label={t('columns.encoding')}
        options={Object.entries(names).map(([name, label]) => ({ value: name, label }))}
        value={value}
        onChange={onChange}
      />
    </Card>
  );
}
