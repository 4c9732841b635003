import { listDevices } from '@pumpside/domain/api/staff';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordBrowser } from '@/features/management/components/RecordBrowser';
import { usePagedList } from '@/features/management/hooks/usePagedList';
import { useSession } from '@/features/sign-in/hooks/useSession';
import { Badge } from '@/shared/components/Badge';
import { ListRow } from '@/shared/components/ListRow';
import { useFormat } from '@/shared/hooks/useFormat';
import { useNow } from '@/shared/hooks/useNow';
import { DeviceDetail } from './DeviceDetail';

export function DevicesSection(): ReactNode {
  const { t } = useTranslation('staff', { keyPrefix: 'devices' });
  const format = useFormat();
  const now = useNow();
  const ownId = useSession(({ device }) => device?.id);
  const list = usePagedList(listDevices, { query: {} });
  const [openId, open] = useState<string | null>(null);
  const opened = list.data?.find(({ id }) => id === openId);
  return (
    <RecordBrowser
      list={list}
      searchLabel={t('search')}
      empty={{ icon: 'cash-register', title: t('empty'), message: t('emptyHelp') }}
      renderItem={device => (
        <ListRow
          icon="cash-register"
          title={device.name}
          subtitle={t('heard', { age: format.age(device.lastContactAt, now) })}
          trailing={device.revokedAt ? <Badge label={t('revoked')} /> : device.id === ownId && <Badge tone="info" label={t('thisOne')} />}
          selected={device.id === openId}
          onPress={() => open(device.id)}
        />
      )}
      openId={openId}
      detail={opened && <DeviceDetail device={opened} isThisOne={opened.id === ownId} />}
      prompt={t('prompt')}
      onClose={() => open(null)}
    />
  );
}
