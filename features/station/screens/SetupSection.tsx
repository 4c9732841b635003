import type { ReactNode } from 'react';
import { Loaded } from '@/shared/components/Loaded';
import { Page } from '@/shared/components/Page';
import { useAppNavigation } from '@/shared/navigation/routes';
import { Checklist } from '../components/Checklist';
import { useSetupProgress } from '../hooks/useSetupProgress';

/** The way back into the guide. */
export function SetupSection(): ReactNode {
  const navigation = useAppNavigation();
  return (
    <Page>
      <Loaded query={useSetupProgress()}>
        {done => <Checklist done={done} onOpen={step => navigation.navigate('SetupGuide', { step })} />}
      </Loaded>
    </Page>
  );
}
