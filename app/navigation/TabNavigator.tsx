import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { Platform, StyleSheet, type ViewStyle } from 'react-native';
import { SalesScreen } from '@/features/sales/screens/SalesScreen';
import { SellScreen } from '@/features/sell/screens/SellScreen';
import { SettingsScreen } from '@/features/settings/screens/SettingsScreen';
import { RefundClaim } from '@/features/shift-close/screens/RefundClaim';
import { useShift } from '@/features/shifts/hooks/useShift';
import { ShiftOpenScreen } from '@/features/shifts/screens/ShiftOpenScreen';
import { useSession } from '@/features/sign-in/hooks/useSession';
import { MailReceiptButton } from '@/features/staff/screens/MailReceiptButton';
import { SyncScreen } from '@/features/sync/screens/SyncScreen';
import { Inert } from '@/shared/components/Inert';
import { useServices } from '@/shared/hooks/useServices';
import type { ScreenProps, TabParams } from '@/shared/navigation/routes';
import { ScreenGuard } from './ScreenGuard';
import { SETTINGS_SECTIONS } from './settingsSections';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParams>();

const SellOrOpenShift = (): ReactNode => (useShift() ? <SellScreen /> : <ShiftOpenScreen />);
const Sales = (): ReactNode => <SalesScreen saleActions={[RefundClaim]} receiptActions={[MailReceiptButton]} />;
const Settings = (): ReactNode => <SettingsScreen sections={SETTINGS_SECTIONS} />;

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
    navigation.push('SetupGuide');
    void session.noteGuideShown();
  }, [guideDue, navigation, session]);

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      tabBar={bar => bound && <TabBar {...bar} selling={selling} />}
    >
      {bound && <Tabs.Screen name="Sell" component={SellOrOpenShift} />}
      {selling && <Tabs.Screen name="Sales" component={Sales} />}
      {bound && <Tabs.Screen name="Sync" component={SyncScreen} />}
      <Tabs.Screen name="Settings" component={Settings} />
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 }, behind: { visibility: 'hidden' } as ViewStyle });
