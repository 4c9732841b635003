import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StackActions, useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { useShift } from '@/features/shifts/hooks/useShift';
import { ShiftOpenScreen } from '@/features/shifts/screens/ShiftOpenScreen';
import { useSession } from '@/features/sign-in/hooks/useSession';
import { Inert } from '@/shared/components/Inert';
import { useServices } from '@/shared/hooks/useServices';
import type { ScreenProps, TabParams } from '@/shared/navigation/routes';
import type { Registry } from './Registry';
import { registered } from './registries';
import { ScreenGuard } from './ScreenGuard';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();
const tabs: NonNullable<Registry['tabs']> = Object.assign({}, ...registered('tabs'));
const sections = registered('settings').flat();
const [guide] = registered('afterBinding');

const Settings = (): ReactNode => <SettingsScreen sections={sections} />;

function SellOrOpenShift(): ReactNode {
  const Sell = tabs.Sell?.screen;
  return useShift() ? Sell && <Sell /> : <ShiftOpenScreen />;
}

/** A browser keeps the other tabs in the page behind this one, where the keyboard could still reach them. */
function Scene({ children }: { children: ReactNode }): ReactNode {
  const behind = !useIsFocused() && Platform.OS === 'web';
  return (
    <Inert when={behind} style={[styles.scene, behind && styles.behind]}>
      <ScreenGuard>{children}</ScreenGuard>
    </Inert>
  );
}

export function TabNavigator({ navigation }: ScreenProps<'Tabs'>): ReactNode {
  const { session } = useServices();
  const bound = useSession(({ device }) => device !== null);
  const guideDue = useSession(state => state.guideDue);
  const selling = useShift() !== null;

  useEffect(() => {
    if (!guideDue) return;
    if (guide) navigation.dispatch(StackActions.push(guide));
    void session.noteGuideShown();
  }, [guideDue, navigation, session]);

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      tabBar={bar => bound && <TabBar {...bar} entries={tabs} selling={selling} />}
    >
      {bound && <Tabs.Screen name="Sell" component={SellOrOpenShift} />}
      {selling && tabs.Sales && <Tabs.Screen name="Sales" component={tabs.Sales.screen} />}
      {bound && tabs.Sync && <Tabs.Screen name="Sync" component={tabs.Sync.screen} />}
      <Tabs.Screen name="Settings" component={Settings} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 }, behind: { visibility: 'hidden' } as ViewStyle });
