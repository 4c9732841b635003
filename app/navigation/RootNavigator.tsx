import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useMemo, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { CarryOnOffer } from '@/features/shifts/screens/CarryOnOffer';
import { AccessGate } from '@/features/sign-in/screens/AccessGate';
import { BindScreen } from '@/features/sign-in/screens/BindScreen';
import { NewPasswordScreen } from '@/features/sign-in/screens/NewPasswordScreen';
import { NewPinScreen } from '@/features/sign-in/screens/NewPinScreen';
import { SignInScreen } from '@/features/sign-in/screens/SignInScreen';
import type { Stage } from '@/features/sign-in/stage';
import { navigationTheme } from '@/shared/theme/libraryThemes';
import { useTheme } from '@/shared/theme/useTheme';
import type { RouteScreens } from './Registry';
import { registered } from './registries';
import { inScreen, ScreenGuard } from './ScreenGuard';
import { TabNavigator } from './TabNavigator';

declare module '@/shared/navigation/routes' {
  interface Routes {
    SignIn: undefined;
    NewPassword: undefined;
    Bind: undefined;
    NewPin: undefined;
  }
}

const Stack = createNativeStackNavigator();

function SignIn(): ReactNode {
  return (
    <SignInScreen links={registered('signInLinks').flat()}>
      <CarryOnOffer />
    </SignInScreen>
  );
}

const working = [{ Tabs: TabNavigator }, ...registered('routes')];

/** The first route of a stage is where it starts. */
const ROUTES: Record<Stage, RouteScreens[]> = {
  signIn: [{ SignIn }, ...registered('publicRoutes')],
  newPassword: [{ NewPassword: NewPasswordScreen }],
  bind: [{ Bind: BindScreen }],
  newPin: [{ NewPin: NewPinScreen }],
  office: working,
  till: working,
};

const guarded = ({ children }: { children: ReactNode }): ReactElement => <ScreenGuard>{children}</ScreenGuard>;

const forManagers = ({ children }: { children: ReactNode }): ReactElement => (
  <AccessGate role="admin" needsPassword frame={inScreen}>
    {guarded({ children })}
  </AccessGate>
);

const screensOf = (groups: RouteScreens[], layout: typeof guarded): ReactNode =>
  groups
    .flatMap(group => Object.entries(group))
    .map(([name, screen]) => <Stack.Screen key={name} name={name} component={screen as ComponentType} layout={layout} />);

export const RootNavigator = memo(function RootNavigator({ stage }: { stage: Stage }): ReactNode {
  const theme = useTheme();
  return (
    <NavigationContainer theme={useMemo(() => navigationTheme(theme), [theme])} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group navigationKey={stage}>
          {screensOf(ROUTES[stage], guarded)}
          {ROUTES[stage] === working && screensOf(registered('managerRoutes'), forManagers)}
        </Stack.Group>
      </Stack.Navigator>
      {stage === 'till' &&
        registered('overlays')
          .flat()
          .map((Overlay, index) => <Overlay key={index} />)}
    </NavigationContainer>
  );
});
