import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { createContext, useContext, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBack } from '@/shared/hooks/useBack';
import { makeStyles } from '@/shared/theme/useTheme';
import { TopBar, type TopBarProps } from './TopBar';

/** Lets what covers a screen's content, such as an open record on a phone, take over the way back. */
export const TakeBack = createContext<(inner: { back(): void } | null) => void>(() => undefined);

/** A screen's frame: the top bar, safe areas and room for the keyboard. A screen pushed on the stack gets its back button by itself. */
export function Screen({ children, ...bar }: TopBarProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { left, right, bottom } = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const navigator = navigation?.getState();
  const pushed = navigator?.type === 'stack' && navigator.routes[0]?.key !== route?.key;
  const [inner, setInner] = useState<{ back(): void } | null>(null);
  const onBack = inner?.back ?? bar.onBack ?? (pushed ? navigation?.goBack : undefined);
  useBack(onBack);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <TopBar {...bar} onBack={onBack} />
      <View
        role="main"
        style={[styles.body, { paddingLeft: left, paddingRight: right, paddingBottom: navigator?.type === 'tab' ? 0 : bottom }]}
      >
        <TakeBack value={setInner}>{children}</TakeBack>
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = makeStyles(({ colors }) => ({ screen: { flex: 1, backgroundColor: colors.background }, body: { flex: 1 } }));
