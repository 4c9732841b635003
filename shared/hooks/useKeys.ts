import { useLayoutEffect } from 'react';
import { Platform } from 'react-native';
import { useInFront } from './useInFront';
import { useStableCallback } from './useStableCallback';

export const isInTextField = ({ target }: KeyboardEvent): boolean => target instanceof Element && target.matches('input, textarea');

/** Enter belongs to the control that has the focus. */
export const isOnControl = ({ target }: KeyboardEvent): boolean =>
  target instanceof Element && target.matches('input, textarea, [role][tabindex="0"]');

/**
 * Hears a browser's keyboard while the component is in front, before any text field does. Return true to consume the key.
 * Phones report keys only to a focused text field.
 */
export function useKeys(onKey: (event: KeyboardEvent) => boolean | void): void {
  const inFront = useInFront();
  const hear = useStableCallback((event: KeyboardEvent) => {
    if (!inFront() || onKey(event) !== true) return;
    event.preventDefault();
    event.stopImmediatePropagation();
  });

  // A key may come as soon as the screen is drawn, which is before an ordinary effect runs.
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') return;
    window.addEventListener('keydown', hear, true);
    return () => window.removeEventListener('keydown', hear, true);
  }, [hear]);
}
