import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { Platform } from 'react-native';

type Leave = () => void;

/** Each form with unsaved changes. One that is on screen takes the question and returns true. */
const guards = new Set<(leave: Leave) => boolean>();

/** Runs something that would close the forms on screen, after asking if one of them has unsaved changes. */
export function leaveEdits(leave: Leave): void {
  if (![...guards].some(asks => asks(leave))) leave();
}

export interface DiscardQuestion {
  open: boolean;
  /** Like `leaveEdits`, for this form alone. */
  before(leave: Leave): void;
  answer(discard: boolean): void;
}

export function useUnsavedChanges(unsaved: boolean): DiscardQuestion {
  const navigation = useContext(NavigationContext);
  const [waiting, setWaiting] = useState<{ leave: Leave } | null>(null);

  useEffect(() => {
    if (!unsaved) return;
    const guard = (leave: Leave): boolean => {
      const onScreen = navigation?.isFocused() ?? true;
      if (onScreen) setWaiting({ leave });
      return onScreen;
    };
    guards.add(guard);
    const stopListening = navigation?.addListener('beforeRemove', event => {
      if (guard(() => navigation.dispatch(event.data.action))) event.preventDefault();
    });
    return () => {
      guards.delete(guard);
      stopListening?.();
    };
  }, [unsaved, navigation]);

  useEffect(() => {
    if (!unsaved || Platform.OS !== 'web') return;
    const ask = (event: Event): void => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [unsaved]);

  return {
    open: waiting !== null,
    before: leave => (unsaved ? setWaiting({ leave }) : leave()),
    answer(discard) {
      setWaiting(null);
      if (discard) waiting?.leave();
    },
  };
}
