import { revokeDevice, type ListedDevice } from '@pumpside/domain/api/staff';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServer } from '@/features/management/hooks/useServer';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { ConfirmDialog } from '@/shared/components/ConfirmDialog';
import { KeyValue } from '@/shared/components/KeyValue';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Text } from '@/shared/components/Text';
import { useAction } from '@/shared/hooks/useAction';
import { useFormat } from '@/shared/hooks/useFormat';

export function DeviceDetail({ device, isThisOne }: { device: ListedDevice; isThisOne: boolean }): ReactNode {
  const { t } = useTranslation('staff', { keyPrefix: 'devices' });
  const format = useFormat();
  const call = useServer();
  const [asking, setAsking] = useState(false);
  const revoke = useAction(async () => {
    await call(revokeDevice, { params: { id: device.id } });
    setAsking(false);
  });
  return (
    <Page>
      <Card title={device.name} gap="sm">
        <KeyValue label={t('prefix')} value={device.receiptPrefix} />
        <KeyValue label={t('bound')} value={format.dateTime(device.boundAt)} />
        <KeyValue label={t('lastContact')} value={format.dateTime(device.lastContactAt)} />
        <KeyValue label={t('shift')} value={t(device.shiftOpen ? 'shiftOpen' : 'noShift')} />
      </Card>
      {device.revokedAt ? (
        <Notice tone="neutral" message={t('revokedOn', { at: device.revokedAt })} />
      ) : (
        <Card>
          <Text variant="small" muted>
            {t('whenToRevoke')}
          </Text>
          <Button variant="dangerOutline" icon="link-off" label={t('revoke')} onPress={() => setAsking(true)} />
        </Card>
      )}
      <ConfirmDialog
        open={asking}
        destructive
        title={t('question', { name: device.name })}
        message={t('effect')}
        confirmLabel={t('confirm')}
        busy={revoke.busy}
        error={revoke.error}
        onConfirm={revoke.run}
        onCancel={() => setAsking(false)}
      >
        <Notice tone="warning" message={isThisOne && t('warnThisOne')} />
        <Notice tone="warning" message={device.shiftOpen && t('warnShift')} />
      </ConfirmDialog>
    </Page>
  );
}
