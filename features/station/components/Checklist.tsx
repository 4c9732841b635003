import { setupStepSchema, type SetupStep } from '@pumpside/domain/api/station';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/shared/components/Badge';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';

export function Checklist({ done, onOpen }: { done: Record<SetupStep, boolean>; onOpen(step: SetupStep): void }): ReactNode {
  const { t } = useTranslation('station');
  const count = setupStepSchema.options.filter(step => !done[step]).length;
  return (
    <>
      {count === 0 ? (
        <Notice tone="success" title={t('guide.ready')} message={t('guide.readyHelp')} />
      ) : (
        <Notice tone="info" title={t('guide.left', { count })} message={t('guide.leftHelp')} />
      )}
      <Card flush>
        {setupStepSchema.options.map(step => (
          <ListRow
            key={step}
            title={t(`step.${step}.title`)}
            subtitle={t(`step.${step}.help`)}
            trailing={done[step] ? <Badge tone="success" icon="check" label={t('guide.done')} /> : <Badge label={t('guide.toDo')} />}
            chevron
            onPress={() => onOpen(step)}
          />
        ))}
      </Card>
    </>
  );
}
