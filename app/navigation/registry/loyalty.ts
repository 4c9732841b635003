import { AccountDispenseScreen } from '@/features/accounts/screens/AccountDispenseScreen';
import { TopUpScreen } from '@/features/accounts/screens/TopUpScreen';
import { CouponScanScreen } from '@/features/loyalty/screens/CouponScanScreen';
import { CustomerCardScreen } from '@/features/loyalty/screens/CustomerCardScreen';
import { CustomerIdentifyScreen } from '@/features/loyalty/screens/CustomerIdentifyScreen';
import { EnrollScreen } from '@/features/loyalty/screens/EnrollScreen';
import type { Registry } from '../Registry';

declare module '@/shared/navigation/routes' {
  interface Routes {
    CustomerIdentify: undefined;
    CustomerCard: { customerId: string };
    Enroll: undefined;
    CouponScan: undefined;
    AccountDispense: { pumpNo?: number; nozzleId?: string; accountId?: string } | undefined;
    TopUp: { customerId: string; accountId: string };
  }
}

export const loyalty: Registry = {
  routes: {
    CustomerIdentify: CustomerIdentifyScreen,
    CustomerCard: CustomerCardScreen,
    Enroll: EnrollScreen,
    CouponScan: CouponScanScreen,
    AccountDispense: AccountDispenseScreen,
    TopUp: TopUpScreen,
  },
};
