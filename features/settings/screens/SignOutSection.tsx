import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShift } from '@/features/shifts/hooks/useShift';
import { useSession, useStation } from '@/features/sign-in/hooks/useSession';
import { useOfficeOnly, useServerUrl, useSignOut, useUnsentCount } from '@/features/sign-in/hooks/useSessionActions';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { KeyValue } from '@/shared/components/KeyValue';
import { Notice } from '@/shared/components/Notice';
import { Page } from '@/shared/components/Page';
import { Text } from '@/shared/components/Text';

export function SignOutSection(): ReactNode {
  const { t } = useTranslation(['settings', 'sign-in']);
  const { device, signedIn } = useSession(session => session);
  const station = useStation();
  const serverUrl = useServerUrl();
  const shift = useShift();
  const unsent = useUnsentCount();
  const signOut = useSignOut();
  const bind = useOfficeOnly(false);
  return (
    <Page>
      <Card gap="sm">
        {station && <KeyValue variant="body" label={t('signOut.station')} value={station.name} />}
        {device && <KeyValue variant="body" label={t('sign-in:bind.deviceName')} value={device.name} />}
        {device && <KeyValue variant="body" label={t('signOut.prefix')} value={device.receiptPrefix} />}
        <KeyValue variant="body" label={t('signOut.server')} value={serverUrl} />
        {signedIn && <KeyValue variant="body" label={t('signOut.signedIn')} value={signedIn.employee.displayName} />}
        {!device && <Button variant="outline" icon="link-variant" label={t('signOut.bind')} onPress={bind.run} />}
        <Notice message={bind.error} />
      </Card>
      <Card>
        <Text muted>{t(shift ? 'signOut.shiftStays' : 'signOut.needsServer')}</Text>
        <Notice tone="warning" message={unsent > 0 && t('sign-in:waiting', { count: unsent })} />
        <Button variant="dangerOutline" icon="logout" label={t('sign-in:signOut')} busy={signOut.busy} onPress={signOut.run} />
      </Card>
    </Page>
  );
}
