import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { ListRow } from '@/shared/components/ListRow';
import { Notice } from '@/shared/components/Notice';
import { hostAndPort } from '../address';
import type { ConnectionForm } from '../hooks/useConnectionForm';

export function BridgeSearch({ run, busy, found, choose }: ConnectionForm['search']): ReactNode {
  const { t } = useTranslation('controller');
  return (
    <>
      <Button variant="outline" icon="radar" label={t(busy ? 'search.running' : 'search.start')} busy={busy} onPress={run} />
      <Notice tone="warning" message={found?.length === 0 && t('search.none')} />
      {found && found.length > 0 && (
        <Card flush>
          {found.map(address => (
            <ListRow
              key={address.host}
              icon={address.tls ? 'lock' : 'lan'}
              iconTone="success"
              title={hostAndPort(address)}
              subtitle={t('search.use')}
              chevron
              onPress={() => choose(address)}
            />
          ))}
        </Card>
      )}
    </>
  );
}
