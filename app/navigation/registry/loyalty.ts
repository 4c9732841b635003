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

export const loyalty: Registry = {};
