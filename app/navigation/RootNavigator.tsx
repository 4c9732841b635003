import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { AccountDispenseScreen } from '@/features/accounts/screens/AccountDispenseScreen';
import { TopUpScreen } from '@/features/accounts/screens/TopUpScreen';
import { CouponScanScreen } from '@/features/loyalty/screens/CouponScanScreen';
import { CustomerCardScreen } from '@/features/loyalty/screens/CustomerCardScreen';
import { CustomerIdentifyScreen } from '@/features/loyalty/screens/CustomerIdentifyScreen';
import { EnrollScreen } from '@/features/loyalty/screens/EnrollScreen';
import { ReceiptScreen } from '@/features/receipts/screens/ReceiptScreen';
import { CorrectionScreen } from '@/features/sales/screens/CorrectionScreen';
import { ShiftReportScreen } from '@/features/shift-close/screens/ShiftReportScreen';
import { CarryOnOffer } from '@/features/shifts/screens/CarryOnOffer';
import { AccessGate } from '@/features/sign-in/screens/AccessGate';
import { ApprovalPrompt } from '@/features/sign-in/screens/ApprovalPrompt';
import { BindScreen } from '@/features/sign-in/screens/BindScreen';
import { NewPasswordScreen } from '@/features/sign-in/screens/NewPasswordScreen';
import { NewPinScreen } from '@/features/sign-in/screens/NewPinScreen';
import { SignInScreen } from '@/features/sign-in/screens/SignInScreen';
import type { Stage } from '@/features/sign-in/stage';
import { AcceptInvitationScreen } from '@/features/staff/screens/AcceptInvitationScreen';
import { ForgottenPasswordScreen } from '@/features/staff/screens/ForgottenPasswordScreen';
import { SetupGuideScreen } from '@/features/station/screens/SetupGuideScreen';
import { shieldLastTap } from '@/shared/hooks/doubleTap';
import type { Routes } from '@/shared/navigation/routes';
import { navigationTheme } from '@/shared/theme/libraryThemes';
import { useTheme } from '@/shared/theme/useTheme';
import { inScreen, ScreenGuard } from './ScreenGuard';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<Routes>();

function SignIn(): ReactNode {
  return (
    <SignInScreen>
      <CarryOnOffer />
    </SignInScreen>
  );
}

const guarded = ({ children }: { children: ReactNode }): ReactElement => <ScreenGuard>{children}</ScreenGuard>;

const forManagers = ({ children }: { children: ReactNode }): ReactElement => (
  <AccessGate role="admin" needsPassword frame={inScreen}>
    {guarded({ children })}
  </AccessGate>
);

const working = (
  <>
    <Stack.Screen name="Tabs" component={TabNavigator} />
    <Stack.Screen name="Receipt" component={ReceiptScreen} />
    <Stack.Screen name="Correction" component={CorrectionScreen} />
    <Stack.Screen name="ShiftReport" component={ShiftReportScreen} />
    <Stack.Screen name="CustomerIdentify" component={CustomerIdentifyScreen} />
    <Stack.Screen name="CustomerCard" component={CustomerCardScreen} />
    <Stack.Screen name="Enroll" component={EnrollScreen} />
    <Stack.Screen name="CouponScan" component={CouponScanScreen} />
    <Stack.Screen name="AccountDispense" component={AccountDispenseScreen} />
    <Stack.Screen name="TopUp" component={TopUpScreen} />
    <Stack.Screen name="SetupGuide" component={SetupGuideScreen} layout={forManagers} />
  </>
);

/** The first screen of a stage is where it starts. */
const SCREENS: Record<Stage, ReactElement> = {
  signIn: (
    <>
      <Stack.Screen name="SignIn" component={SignIn} />
      <Stack.Screen name="AcceptInvitation" component={AcceptInvitationScreen} />
      <Stack.Screen name="ForgottenPassword" component={ForgottenPasswordScreen} />
    </>
  ),
  newPassword: <Stack.Screen name="NewPassword" component={NewPasswordScreen} />,
  bind: <Stack.Screen name="Bind" component={BindScreen} />,
  newPin: <Stack.Screen name="NewPin" component={NewPinScreen} />,
  office: working,
  till: working,
};

export const RootNavigator = memo(function RootNavigator({ stage }: { stage: Stage }): ReactNode {
  const theme = useTheme();
  return (
    <NavigationContainer
      theme={useMemo(() => navigationTheme(theme), [theme])}
      documentTitle={{ enabled: false }}
      onStateChange={shieldLastTap}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={guarded}>
        <Stack.Group navigationKey={stage}>{SCREENS[stage]}</Stack.Group>
      </Stack.Navigator>
      {stage === 'till' && <ApprovalPrompt />}
    </NavigationContainer>
  );
});
