import { useContext, useEffect, useRef, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBack } from '@/shared/hooks/useBack';
import { space } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';
import { TopBarContext } from './TopBar';

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** Dims the window, keeps Stop all lit in its usual place, and gives its content the room that the keyboard leaves. */
export function Overlay({ title, onClose, children }: Props): ReactNode {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  const { stopAll } = useContext(TopBarContext);
  useBack(onClose);

  // A screen reader announces the dialog when the focus enters it.
  const dialog = useRef<View & HTMLElement>(null);
  useEffect(() => {
    if (Platform.OS === 'web' && !dialog.current?.contains(document.activeElement)) dialog.current?.focus();
  }, []);

  return (
    <View ref={dialog} tabIndex={-1} role="dialog" aria-modal aria-label={title} onAccessibilityEscape={onClose} style={styles.fill}>
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]} />
      <KeyboardAvoidingView behavior="padding" style={[styles.room, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
        {children}
      </KeyboardAvoidingView>
      <View style={[styles.stopAll, { top: top + space.xs, right: right + space.sm }]}>{stopAll}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, outlineStyle: 'solid', outlineWidth: 0 },
  room: { flex: 1, zIndex: 1, pointerEvents: 'box-none' },
  stopAll: { position: 'absolute' },
});
