import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Notice } from '@/shared/components/Notice';
import { Progress } from '@/shared/components/Progress';
import { Column, Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';
import { useNow } from '@/shared/hooks/useNow';
import { errorText } from '@/shared/locales/errorText';
import { SyncCounter } from '../components/SyncCounter';
import { useOutboxCounts, useSyncStatus } from '../hooks/useSyncStatus';

export function SyncSummary(): ReactNode {
  const { t } = useTranslation('sync');
  const format = useFormat();
  const now = useNow(30_000);
  const { pending, failed } = useOutboxCounts();
  const { progress, error, online, signedIn, pulledAt, syncNow } = useSyncStatus();

  return (
    <Column>
      <Row align="stretch">
        <SyncCounter label={t('pending')} value={format.count(pending)} testID="sync-pending" />
        <SyncCounter label={t('failed')} value={format.count(failed)} tone={failed > 0 ? 'danger' : undefined} testID="sync-failed" />
      </Row>
      <Card>
        <Row align="center">
          <Column gap="xs" grow>
            <Text variant="small" muted>
              {t('lastSync')}
            </Text>
            <Text variant="strong">{pulledAt ? format.age(pulledAt, now) : t('never')}</Text>
            <View style={styles.detail}>
              {progress && (
                <Progress
                  label={t(`progress.${progress.direction}`, { done: format.count(progress.done), total: format.count(progress.total) })}
                  done={progress.done}
                  total={progress.total}
                />
              )}
              {!progress && pulledAt !== null && (
                <Text variant="small" muted>
                  {format.dateTime(pulledAt)}
                </Text>
              )}
            </View>
          </Column>
          <Button
            icon="sync"
            label={t('syncNow')}
            busy={syncNow.busy}
            disabledReason={!signedIn && t('signInFirst')}
            onPress={syncNow.run}
          />
        </Row>
      </Card>
      {online ? (
        <Notice message={error !== null && errorText(error)} />
      ) : (
        <Notice tone="warning" icon="cloud-off-outline" message={t('offline')} />
      )}
    </Column>
  );
}

// The progress takes the date's place and room, so that a round of sync moves no button beneath it.
const styles = StyleSheet.create({ detail: { minHeight: 32 } });
