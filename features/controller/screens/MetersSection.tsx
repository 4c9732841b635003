import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { EmptyState } from '@/shared/components/EmptyState';
import { KeyValue } from '@/shared/components/KeyValue';
import { Loaded } from '@/shared/components/Loaded';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Row } from '@/shared/components/Stack';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';
import { errorText } from '@/shared/locales/errorText';
import { PumpCards } from '../components/PumpCards';
import { useMeters } from '../hooks/useMeters';

export function MetersSection(): ReactNode {
  const { t } = useTranslation('controller');
  const format = useFormat();
  const meters = useMeters();
  if (meters.data?.pumps.length === 0) return <EmptyState icon="counter" title={t('nozzles.none')} message={t('link.noPumps')} />;

  return (
    <Loaded query={meters}>
      {({ readAt, pumps }) => (
        <Page width="page">
          <Row>
            <Text variant="small" muted grow>
              {t('meters.readAt', { readAt })}
            </Text>
            <Button variant="outline" icon="refresh" label={t('meters.readAgain')} busy={meters.isFetching} onPress={meters.refetch} />
          </Row>
          <Notice message={meters.error && errorText(meters.error)} />
          <Notice
            tone="info"
            message={pumps.some(({ nozzles }) => nozzles.some(({ total }) => total === null)) && t('meters.someUnread')}
          />
          <PumpCards>
            {pumps.map(({ pumpNo, nozzles }) => (
              <Card key={pumpNo} gap="xs" style={styles.tall} role="group" aria-label={t('pump', { pumpNo })}>
                <Text variant="strong">{t('pump', { pumpNo })}</Text>
                {nozzles.map(({ nozzleNo, fuel, total }) => (
                  <KeyValue
                    key={nozzleNo}
                    label={fuel === null ? t('nozzle', { nozzleNo }) : t('meters.nozzle', { nozzleNo, fuel })}
                    value={total === null ? t('meters.unread') : format.litres(total)}
                  />
                ))}
              </Card>
            ))}
          </PumpCards>
        </Page>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ tall: { flexGrow: 1 } });
