import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StaffPin } from '@/features/sign-in/components/StaffPin';
import { useUnlock } from '@/features/sign-in/hooks/usePinCheck';
import { PinResetDialog } from '@/features/sign-in/screens/PinResetDialog';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { Page } from '@/shared/components/Page';
import { Screen } from '@/shared/components/Screen';
import { useBack } from '@/shared/hooks/useBack';
import { useFocusHandover } from '@/shared/hooks/useFocusHandover';
import { TillStatus } from './TillStatus';

/** The lock: the first step of opening a shift, and the way to resume one or to switch operator. */
export function PinScreen(): ReactNode {
  const { t } = useTranslation('sign-in');
  const unlock = useUnlock();
  const [resetting, setResetting] = useState(false);
  useFocusHandover();
  // Android's back button would otherwise close screens beneath the lock.
  useBack(() => undefined);

  return (
    <Screen>
      <Page width="dialog" centred>
        <Card>
          <StaffPin {...unlock}>
            <TillStatus title={t('pin.enter')} />
          </StaffPin>
        </Card>
        <Button variant="text" label={t('pin.usePassword')} onPress={() => setResetting(true)} />
      </Page>
      {resetting && <PinResetDialog onClose={() => setResetting(false)} />}
    </Screen>
  );
}
