import type { SetupStep } from '@pumpside/domain/api/station';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback } from 'react';

export type TabParams = {
  Sell: { pumpNo?: number } | undefined;
  Sales: { saleId?: string } | undefined;
  Sync: undefined;
  Settings: { section?: string } | undefined;
};

/** The stack's routes and their params. A slice reaches any screen by its name here. */
export type Routes = {
  SignIn: undefined;
  AcceptInvitation: { serverUrl: string };
  ForgottenPassword: { serverUrl: string };
  NewPassword: undefined;
  Bind: undefined;
  NewPin: undefined;
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Receipt: { subjectId: string };
  Correction: { saleId: string; kind: 'void' | 'return' };
  ShiftReport: { shiftId: string };
  CustomerIdentify: undefined;
  CustomerCard: { customerId: string };
  Enroll: undefined;
  CouponScan: undefined;
  AccountDispense: { pumpNo?: number; nozzleId?: string; accountId?: string } | undefined;
  TopUp: { customerId: string; accountId: string };
  SetupGuide: { step: SetupStep } | undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type AppNavigation = NativeStackNavigationProp<Routes>;

export const useAppNavigation = (): AppNavigation => useNavigation<AppNavigation>();

/** Gives a function that closes the screens over the tabs and shows one of them. */
export function useOpenTab(): <Tab extends keyof TabParams>(tab: Tab, params?: TabParams[Tab]) => void {
  const navigation = useAppNavigation();
  return useCallback((screen, params) => navigation.navigate('Tabs', { screen, params } as Routes['Tabs'], { pop: true }), [navigation]);
}
