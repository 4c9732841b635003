import type { ImportPreview } from '@pumpside/domain/api/imports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { useFormat } from '@/shared/hooks/useFormat';
import { dotted } from '@/shared/locales/phrases';

export function FirstRows({ rows }: { rows: ImportPreview['firstRows'] }): ReactNode {
  const { t } = useTranslation('imports');
  const format = useFormat();
  if (rows.length === 0) return null;
  return (
    <Card flush title={t('firstRows')}>
      {rows.map(({ row, name, details, price }) => (
        <ListRow
          key={row}
          title={name}
          subtitle={dotted(t('row', { row }), ...details)}
          value={price === undefined ? undefined : format.piecePrice(price)}
        />
      ))}
    </Card>
  );
}
