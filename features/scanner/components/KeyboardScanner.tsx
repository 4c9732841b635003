import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';

export interface KeyboardScannerProps {
  /** Without it scans are dropped, so that a stray one keys in no amount and presses no button. */
  onScan?(code: string): unknown;
  /** Set it while the till is locked. */
  paused?: boolean;
}

/** No event says that some other field has let go of a hardware keyboard. */
const FOCUS_CHECK_MS = 250;

/**
 * Hears a keyboard-style scanner while its screen is the one shown. A phone sends keys only to a text field, so an unseen one
 * takes the focus whenever no other has it. Give a field that the cashier leaves focused `useScannableField`.
 */
export function KeyboardScanner({ onScan, paused }: KeyboardScannerProps): ReactNode {
  const listening = useIsFocused() && !paused;
  const field = useRef<TextInput>(null);

  useEffect(() => {
    if (!listening) return;
    const timer = setInterval(() => TextInput.State.currentlyFocusedInput() ?? field.current?.focus(), FOCUS_CHECK_MS);
    return () => clearInterval(timer);
  }, [listening]);

  if (!listening) return null;
  return (
    <TextInput
      ref={field}
      aria-hidden
      caretHidden
      autoCorrect={false}
      autoCapitalize="none"
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onSubmitEditing={({ nativeEvent: { text } }) => {
        field.current?.clear();
        if (text !== '') onScan?.(text);
      }}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({ unseen: { position: 'absolute', width: 1, height: 1, opacity: 0, pointerEvents: 'none' } });
