import type { Role } from '@pumpside/domain/staff';

export interface Login {
  employeeId: string;
  displayName: string;
  password: string;
  pin: string;
}

export const LOGINS = {
  cashier: { employeeId: 'cashier', displayName: 'Sample Cashier', password: 'cashier-harbour-road', pin: '1111' },
  supervisor: { employeeId: 'supervisor', displayName: 'Sample Supervisor', password: 'supervisor-harbour-road', pin: '2222' },
  admin: { employeeId: 'admin', displayName: 'Sample Administrator', password: 'admin-harbour-road', pin: '3333' },
} as const satisfies Record<Role, Login>;
