import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { shieldStore } from '@/shared/hooks/doubleTap';
import { size } from '@/shared/theme/tokens';

const DOUBLE_TAP_MS = 300;

/** Takes the second half of a double tap. It is only as large as a fingertip, so a quick hand never waits for it. */
export function DoubleTapShield(): ReactNode {
  const { spot } = useStore(shieldStore);
  useEffect(() => {
    if (!spot) return;
    const timer = setTimeout(() => shieldStore.setState({ spot: null }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [spot]);

  // By default a browser would take the focus from a field that has just been given it.
  return spot && <View collapsable={false} onPointerDown={event => event.preventDefault()} style={[styles.shield, spot]} />;
}

const styles = StyleSheet.create({ shield: { position: 'absolute', width: size.touch, height: size.touch, margin: -size.touch / 2 } });
