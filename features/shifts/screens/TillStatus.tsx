import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Heading } from '@/shared/components/Heading';
import { Notice } from '@/shared/components/Notice';
import { Progress } from '@/shared/components/Progress';
import { Column } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useCatalogueStatus } from '../hooks/useCatalogueStatus';
import { useShift } from '../hooks/useShift';

/** A heading with what someone about to sell should know: the shift, the last sync, and how far the first pull has got. */
export function TillStatus({ title }: { title: string }): ReactNode {
  const { t } = useTranslation(['shifts', 'common']);
  const shift = useShift();
  const { loaded, lastSync, progress, problem, retry } = useCatalogueStatus();
  return (
    <Column gap="xs">
      <Heading variant="title" align="center">
        {title}
      </Heading>
      <Text variant="small" muted align="center">
        {shift ? `${t('openSince', { at: shift.openedAt })} · ${lastSync}` : lastSync}
      </Text>
      {!loaded &&
        (problem ? (
          <Notice tone="warning" title={t('firstPullFailed')} message={problem} action={{ label: t('common:retry'), onPress: retry.run }} />
        ) : (
          <Progress label={t('firstPull')} {...progress} />
        ))}
    </Column>
  );
}
