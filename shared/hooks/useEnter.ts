import { isOnControl, useKeys } from './useKeys';

/** Lets Enter take a step's main action, unless a control has the focus. */
export function useEnter(onEnter: (() => unknown) | undefined): void {
  useKeys(event => {
    if (event.key !== 'Enter' || !onEnter || isOnControl(event)) return false;
    // A held Enter would run on through the next screen and confirm its payment.
    if (!event.repeat) onEnter();
    return true;
  });
}
