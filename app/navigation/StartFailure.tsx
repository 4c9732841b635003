import { reloadAppAsync } from 'expo';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CannotStart } from '@/app/platform/CannotStart';
import { EmptyState } from '@/shared/components/EmptyState';
import { Page } from '@/shared/components/Page';
import { Screen } from '@/shared/components/Screen';
import { Text } from '@/shared/components/Text';

export function StartFailure({ error }: { error: unknown }): ReactNode {
  const { t } = useTranslation();
  const reason = error instanceof CannotStart ? error.reason : 'failed';
  return (
    <Screen>
      <Page>
        <EmptyState
          icon={reason === 'openElsewhere' ? 'tab' : 'alert-circle-outline'}
          tone={reason === 'openElsewhere' ? 'info' : 'danger'}
          title={t(`start.${reason}`)}
          message={t(`start.${reason}Help`)}
          action={{ label: t('retry'), onPress: reloadAppAsync }}
        >
          {reason === 'failed' && error instanceof Error && (
            <Text variant="caption" muted align="center" selectable>
              {t('start.cause', { cause: error.message })}
            </Text>
          )}
        </EmptyState>
      </Page>
    </Screen>
  );
}
