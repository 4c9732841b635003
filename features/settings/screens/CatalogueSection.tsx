import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCatalogueStatus } from '@/features/shifts/hooks/useCatalogueStatus';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Progress } from '@/shared/components/Progress';
import { Text } from '@/shared/components/Text';
import { showToast } from '@/shared/hooks/toast';

export function CatalogueSection(): ReactNode {
  const { t } = useTranslation(['settings', 'shifts']);
  const { lastSync, progress, refresh } = useCatalogueStatus();
  const run = async (): Promise<void> => {
    if (await refresh.run()) showToast(t('catalogue.done'));
  };
  return (
    <Page>
      <Card title={lastSync}>
        <Text muted>{t('catalogue.why')}</Text>
        <Button icon="refresh" label={t('catalogue.submit')} busy={refresh.busy} onPress={run} />
        {refresh.busy && <Progress label={t('shifts:firstPull')} {...progress} />}
        <Notice message={refresh.error} />
      </Card>
    </Page>
  );
}
