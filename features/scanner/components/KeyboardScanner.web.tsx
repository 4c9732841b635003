import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useStableCallback } from '@/shared/hooks/useStableCallback';
import type { KeyboardScannerProps } from './KeyboardScanner';
import { PageKeys } from './PageKeys';

// Listeners run in the order in which they were added, and this one must come before any keypad's or shortcut's.
const keys = new PageKeys();
window.addEventListener('keydown', event => keys.hear(event), true);

/** Hears a keyboard-style scanner while its screen is the one shown, whatever has the focus. */
export function KeyboardScanner({ onScan, paused }: KeyboardScannerProps): ReactNode {
  const listening = useIsFocused() && !paused;
  const listener = useStableCallback((code: string) => onScan?.(code));
  useEffect(() => (listening ? keys.listen(listener) : undefined), [listening, listener]);
  return null;
}
