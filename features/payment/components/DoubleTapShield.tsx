import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_MS = 300;

/** Covers its parent for a moment. Confirm appears where Pay was, and the second half of a double tap must not take cash. */
export function DoubleTapShield(): ReactNode {
  const [raised, setRaised] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);
  return raised && <View collapsable={false} style={StyleSheet.absoluteFill} />;
}
