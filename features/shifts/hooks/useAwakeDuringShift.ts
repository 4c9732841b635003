import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useShift } from './useShift';

const TAG = 'shift';

/** The system may refuse, as it does to save a low battery. The till sells all the same. */
const ignore = (): void => undefined;

export function useAwakeDuringShift(): void {
  const selling = useShift() !== null;
  useEffect(() => {
    if (!selling) return;
    activateKeepAwakeAsync(TAG).catch(ignore);
    // A browser drops the wake lock whenever its page is hidden.
    const subscription = AppState.addEventListener('change', state => state === 'active' && activateKeepAwakeAsync(TAG).catch(ignore));
    return () => {
      subscription.remove();
      deactivateKeepAwake(TAG).catch(ignore);
    };
  }, [selling]);
}
