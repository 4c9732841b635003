import { useLayoutEffect } from 'react';
import { Keyboard, Platform } from 'react-native';

/** For whatever covers the screen: takes the keyboard from the control beneath, and in a browser gives it back afterwards. */
export function useFocusHandover(): void {
  useLayoutEffect(() => {
    if (Platform.OS !== 'web') return Keyboard.dismiss();
    // A button that was only clicked does not get the focus back, or a scanner's Enter would press it again.
    const opener = document.querySelector<HTMLElement>(':focus-visible');
    document.querySelector<HTMLElement>(':focus')?.blur();
    return () => void requestAnimationFrame(() => document.activeElement === document.body && opener?.focus());
  }, []);
}
