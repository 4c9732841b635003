import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/shared/components/Button';
import { Page } from '@/shared/components/Page';
import { Screen } from '@/shared/components/Screen';
import { useSignOut } from '../hooks/useSessionActions';

/** A step between signing in and selling. Signing out is the way back from each. */
export function StepScreen({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation('sign-in');
  const signOut = useSignOut();
  return (
    <Screen>
      <Page width="dialog" centred>
        {children}
        <Button variant="text" label={t('signOut')} onPress={signOut.run} />
      </Page>
    </Screen>
  );
}
