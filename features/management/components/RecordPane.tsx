import { useEffect, useRef, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useBack } from '@/shared/hooks/useBack';

/** Takes the keyboard's focus from the row that opened it, and gives it back. Tab would never get past a list that grows as it scrolls. */
export function RecordPane({ onClose, children }: { onClose(): void; children: ReactNode }): ReactNode {
  const pane = useRef<View & HTMLElement>(null);
  const [opener] = useState(() => Platform.OS === 'web' && document.querySelector<HTMLElement>(':focus-visible'));
  useBack(onClose);
  useEffect(() => {
    if (!opener) return;
    if (!pane.current?.contains(document.activeElement)) pane.current?.focus();
    return () => void requestAnimationFrame(() => document.activeElement === document.body && opener.focus());
  }, [opener]);

  return (
    <View ref={pane} tabIndex={-1} style={styles.pane}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ pane: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 } });
