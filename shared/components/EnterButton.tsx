import type { ReactNode } from 'react';
import { useEnter } from '@/shared/hooks/useEnter';
import { Button, type ButtonProps } from './Button';

/** A step's main button, which Enter also presses. */
export function EnterButton(button: ButtonProps): ReactNode {
  useEnter(button.busy || button.disabledReason ? undefined : button.onPress);
  return <Button {...button} />;
}
