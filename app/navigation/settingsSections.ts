import { FuelGrades } from '@/features/catalogue/screens/FuelGrades';
import { ProductsSection } from '@/features/catalogue/screens/ProductsSection';
import { ControllerSection } from '@/features/controller/screens/ControllerSection';
import { MetersSection } from '@/features/controller/screens/MetersSection';
import { NozzlesSection } from '@/features/controller/screens/NozzlesSection';
import { CustomersSection } from '@/features/customers/screens/CustomersSection';
import { ImportSection } from '@/features/imports/screens/ImportSection';
import { CouponsSection } from '@/features/promotions/screens/CouponsSection';
import { RulesSection } from '@/features/promotions/screens/RulesSection';
import { PrinterSection } from '@/features/receipts/screens/PrinterSection';
import { AttentionSection } from '@/features/reports/screens/AttentionSection';
import { AuditSection } from '@/features/reports/screens/AuditSection';
import { ShiftsSection } from '@/features/reports/screens/ShiftsSection';
import { TakingsSection } from '@/features/reports/screens/TakingsSection';
import { CatalogueSection } from '@/features/settings/screens/CatalogueSection';
import { DisplaySection } from '@/features/settings/screens/DisplaySection';
import { SignOutSection } from '@/features/settings/screens/SignOutSection';
import type { SettingsSection } from '@/features/settings/sections';
import { CashMovementsSection } from '@/features/shift-close/screens/CashMovementsSection';
import { CloseShiftSection } from '@/features/shift-close/screens/CloseShiftSection';
import { ShiftReportsSection } from '@/features/shift-close/screens/ShiftReportsSection';
import { PasswordSection } from '@/features/sign-in/screens/PasswordSection';
import { PinSection } from '@/features/sign-in/screens/PinSection';
import { DevicesSection } from '@/features/staff/screens/DevicesSection';
import { StaffSection } from '@/features/staff/screens/StaffSection';
import { SetupSection } from '@/features/station/screens/SetupSection';
import { StationSection } from '@/features/station/screens/StationSection';

const shift = { group: 'shift', role: 'supervisor', needs: ['shift'] } as const;
const forecourt = { group: 'station', role: 'supervisor', needs: ['device'] } as const;
const managing = { group: 'manage', role: 'admin', needs: ['password'] } as const;
const reporting = { ...managing, group: 'reports' } as const;
const device = { group: 'device', role: 'cashier' } as const;
const boundDevice = { ...device, needs: ['device'] } as const;

/** Within a group, Settings lists them in this order. */
export const SETTINGS_SECTIONS: SettingsSection[] = [
  { ...shift, id: 'cash', title: 'shift-close:cash.title', icon: 'cash-multiple', role: 'cashier', component: CashMovementsSection },
  {
    ...shift,
    id: 'shift-reports',
    title: 'shift-close:reports.title',
    icon: 'file-chart-outline',
    needs: ['device'],
    component: ShiftReportsSection,
  },
  { ...shift, id: 'shift-close', title: 'shift-close:close.title', icon: 'cash-lock', component: CloseShiftSection },

  { ...forecourt, id: 'controller', title: 'controller:section.controller', icon: 'lan-connect', component: ControllerSection },
  { ...forecourt, id: 'nozzles', title: 'controller:section.nozzles', icon: 'gas-station-outline', component: NozzlesSection },
  { ...forecourt, id: 'meters', title: 'controller:section.meters', icon: 'counter', component: MetersSection },

  { ...reporting, id: 'takings', title: 'reports:takings.title', icon: 'chart-bar', component: TakingsSection },
  { ...reporting, id: 'attention', title: 'attention:title', icon: 'flag-outline', component: AttentionSection },
  { ...reporting, id: 'variances', title: 'reports:shifts.title', icon: 'scale-balance', component: ShiftsSection },
  { ...reporting, id: 'audit', title: 'audit:title', icon: 'history', component: AuditSection },

  { ...managing, id: 'fuel-prices', title: 'catalogue:grades.title', icon: 'gas-station-outline', component: FuelGrades },
  { ...managing, id: 'products', title: 'catalogue:products.title', icon: 'package-variant-closed', component: ProductsSection },
  { ...managing, id: 'rules', title: 'promotions:rule.title', icon: 'sale-outline', component: RulesSection },
  { ...managing, id: 'coupons', title: 'promotions:coupon.title', icon: 'ticket-percent-outline', component: CouponsSection },
  { ...managing, id: 'customers', title: 'customers:title', icon: 'account-group-outline', component: CustomersSection },
  { ...managing, id: 'import', title: 'imports:title', icon: 'file-upload-outline', component: ImportSection },
  { ...managing, id: 'staff', title: 'staff:title', icon: 'badge-account-outline', component: StaffSection },
  { ...managing, id: 'devices', title: 'staff:devices.title', icon: 'cash-register', component: DevicesSection },
  { ...managing, id: 'station', title: 'station:title', icon: 'storefront-outline', component: StationSection },
  { ...managing, id: 'setup', title: 'station:guide.title', icon: 'clipboard-check-outline', component: SetupSection },

  {
    ...boundDevice,
    id: 'printer',
    title: 'receipts:settings.title',
    icon: 'printer-outline',
    role: 'supervisor',
    component: PrinterSection,
  },
  { ...boundDevice, id: 'refresh', title: 'settings:catalogue.title', icon: 'database-sync-outline', component: CatalogueSection },
  { ...device, id: 'display', title: 'settings:display.title', icon: 'theme-light-dark', component: DisplaySection },
  { ...device, id: 'pin', title: 'settings:pin', icon: 'dialpad', needs: ['device'], component: PinSection },
  { ...device, id: 'password', title: 'settings:password', icon: 'key-outline', component: PasswordSection },
  { ...device, id: 'signOut', title: 'settings:signOut.title', icon: 'logout', component: SignOutSection },
];
