import { NavigationContext } from '@react-navigation/native';
import { createContext, useCallback, useContext } from 'react';

/** Holds a question and not its answer, so that opening a sheet renders nothing beneath it again. */
export const UncoveredContext = createContext<() => boolean>(() => true);

/** Gives a function that tells whether the component is on the focused screen, with no sheet, dialog or lock over it. */
export function useInFront(): () => boolean {
  const uncovered = useContext(UncoveredContext);
  const navigation = useContext(NavigationContext);
  return useCallback(() => uncovered() && (navigation?.isFocused() ?? true), [uncovered, navigation]);
}
