import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { Surface } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { toastStore } from '@/shared/hooks/toast';
import { radius, size, space } from '@/shared/theme/tokens';
import { Notice } from './Notice';

const SHOWN_MS = 4000;

/** Toasts appear under the top bar and let touches through, so that they never stand between a finger and Pay. */
export function ToastHost(): ReactNode {
  const { toast } = useStore(toastStore);
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    if (!toast) return;
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => toastStore.setState({ toast: null }), toast.tone === 'danger' ? 2 * SHOWN_MS : SHOWN_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.host, { top: top + size.topBar + space.sm }]}>
      <Surface elevation={3} style={styles.toast}>
        <Notice {...toast} />
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', left: space.md, right: space.md, flexDirection: 'row', justifyContent: 'center', pointerEvents: 'none' },
  toast: { flexShrink: 1, maxWidth: size.form, borderRadius: radius.md },
});
