import type { ImportPreview } from '@pumpside/domain/api/imports';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Column } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { problemText } from '../problemText';

const FIRST_SHOWN = 10;
const MORE_SHOWN = 100;

export function ProblemList({ preview: { problems, counts } }: { preview: ImportPreview }): ReactNode {
  const { t } = useTranslation('imports');
  const [shown, setShown] = useState(FIRST_SHOWN);
  if (problems.length === 0) return null;
  return (
    <Card title={t('problems.title')} gap="sm">
      <Text variant="small" muted>
        {t('problems.help')}
      </Text>
      {problems.slice(0, shown).map(problem => (
        <Column key={problem.row} gap="none" accessible>
          <Text variant="label" tone="danger">
            {t('row', { row: problem.row })}
          </Text>
          <Text variant="small">{problemText(problem)}</Text>
        </Column>
      ))}
      {shown < problems.length && <Button variant="outline" label={t('problems.more')} onPress={() => setShown(shown + MORE_SHOWN)} />}
      {shown >= problems.length && counts.bad > problems.length && (
        <Text muted>{t('problems.unlisted', { count: counts.bad - problems.length })}</Text>
      )}
    </Card>
  );
}
