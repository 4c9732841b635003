import type { ReactNode } from 'react';
import { Card } from '@/shared/components/Card';
import { NewPinPad } from '../components/NewPinPad';
import { useChoosePin } from '../hooks/useCredentials';
import { StepScreen } from './StepScreen';

export function NewPinScreen(): ReactNode {
  const { run, busy, error } = useChoosePin();
  return (
    <StepScreen>
      <Card>
        <NewPinPad onChosen={pin => run({ pin })} busy={busy} error={error} />
      </Card>
    </StepScreen>
  );
}
