import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';
import { useCallback } from 'react';

export type TabParams = {
  Sell: { pumpNo?: number } | undefined;
  Sales: { saleId?: string } | undefined;
  Sync: undefined;
  Settings: { section?: string } | undefined;
};

/** The stack's routes and their params. The files in `app/navigation/registry` declare the rest, so that a slice can reach any by name. */
export interface Routes {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
}

export type StackParams = { [Name in keyof Routes]: Routes[Name] };
export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<StackParams, Name>;
export type AppNavigation = NativeStackNavigationProp<StackParams>;

export const useAppNavigation = (): AppNavigation => useNavigation<AppNavigation>();

/** Gives a function that closes the screens over the tabs and shows one of them. */
export function useOpenTab(): <Tab extends keyof TabParams>(tab: Tab, params?: TabParams[Tab]) => void {
  const navigation = useAppNavigation();
  return useCallback((screen, params) => navigation.navigate('Tabs', { screen, params } as Routes['Tabs'], { pop: true }), [navigation]);
}
