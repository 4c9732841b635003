import type { SetupStep } from '@pumpside/domain/api/station';
import { AttentionSection } from '@/features/reports/screens/AttentionSection';
import { AuditSection } from '@/features/reports/screens/AuditSection';
import { ShiftsSection } from '@/features/reports/screens/ShiftsSection';
import { TakingsSection } from '@/features/reports/screens/TakingsSection';
import { AcceptInvitationScreen } from '@/features/staff/screens/AcceptInvitationScreen';
import { DevicesSection } from '@/features/staff/screens/DevicesSection';
import { ForgottenPasswordScreen } from '@/features/staff/screens/ForgottenPasswordScreen';
import { StaffSection } from '@/features/staff/screens/StaffSection';
import { SetupGuideScreen } from '@/features/station/screens/SetupGuideScreen';
import { SetupSection } from '@/features/station/screens/SetupSection';
import { StationSection } from '@/features/station/screens/StationSection';
import type { Registry } from '../Registry';

declare module '@/shared/navigation/routes' {
  interface Routes {
    AcceptInvitation: { serverUrl: string };
    ForgottenPassword: { serverUrl: string };
    SetupGuide: { step: SetupStep } | undefined;
  }
}

const managing = { group: 'manage', role: 'admin', needs: ['password'] } as const;
const reporting = { ...managing, group: 'reports' } as const;

export const office: Registry = {
  publicRoutes: { AcceptInvitation: AcceptInvitationScreen, ForgottenPassword: ForgottenPasswordScreen },
  signInLinks: [
    { label: 'staff:forgotten.link', route: 'ForgottenPassword' },
    { label: 'staff:invitation.link', route: 'AcceptInvitation' },
  ],
  managerRoutes: { SetupGuide: SetupGuideScreen },
  afterBinding: 'SetupGuide',
  settings: [
    { ...reporting, id: 'takings', title: 'reports:takings.title', icon: 'chart-bar', component: TakingsSection },
    { ...reporting, id: 'attention', title: 'attention:title', icon: 'flag-outline', component: AttentionSection },
    { ...reporting, id: 'variances', title: 'reports:shifts.title', icon: 'scale-balance', component: ShiftsSection },
    { ...reporting, id: 'audit', title: 'audit:title', icon: 'history', component: AuditSection },
    { ...managing, id: 'staff', title: 'staff:title', icon: 'badge-account-outline', component: StaffSection },
    { ...managing, id: 'devices', title: 'staff:devices.title', icon: 'cash-register', component: DevicesSection },
    { ...managing, id: 'station', title: 'station:title', icon: 'storefront-outline', component: StationSection },
    { ...managing, id: 'setup', title: 'station:guide.title', icon: 'clipboard-check-outline', component: SetupSection },
  ],
};
