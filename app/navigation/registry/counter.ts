import { createElement, type ReactNode } from 'react';
import { PrinterSection } from '@/features/receipts/screens/PrinterSection';
import { ReceiptScreen } from '@/features/receipts/screens/ReceiptScreen';
import { CorrectionScreen } from '@/features/sales/screens/CorrectionScreen';
import type { SaleDetailExtras } from '@/features/sales/screens/SaleDetail';
import { SalesScreen } from '@/features/sales/screens/SalesScreen';
import { SalesTabBadge } from '@/features/sales/screens/SalesTabBadge';
import { CashMovementsSection } from '@/features/shift-close/screens/CashMovementsSection';
import { CloseShiftSection } from '@/features/shift-close/screens/CloseShiftSection';
import { RefundClaim } from '@/features/shift-close/screens/RefundClaim';
import { ShiftReportScreen } from '@/features/shift-close/screens/ShiftReportScreen';
import { ShiftReportsSection } from '@/features/shift-close/screens/ShiftReportsSection';
import { MailReceiptButton } from '@/features/staff/screens/MailReceiptButton';
import type { Registry } from '../Registry';

declare module '@/shared/navigation/routes' {
  interface Routes {
    Receipt: { subjectId: string };
    Correction: { saleId: string; kind: 'void' | 'return' };
    ShiftReport: { shiftId: string };
  }
}

const extras: SaleDetailExtras = { saleActions: [RefundClaim], receiptActions: [MailReceiptButton] };
const SalesTab = (): ReactNode => createElement(SalesScreen, extras);

export const counter: Registry = {
  routes: { Receipt: ReceiptScreen, Correction: CorrectionScreen, ShiftReport: ShiftReportScreen },
  tabs: { Sales: { screen: SalesTab, badge: SalesTabBadge } },
  settings: [
    {
      id: 'cash',
      title: 'shift-close:cash.title',
      icon: 'cash-multiple',
      group: 'shift',
      role: 'cashier',
      needs: ['shift'],
      component: CashMovementsSection,
    },
    {
      id: 'shift-reports',
      title: 'shift-close:reports.title',
      icon: 'file-chart-outline',
      group: 'shift',
      role: 'supervisor',
      needs: ['device'],
      component: ShiftReportsSection,
    },
    {
      id: 'shift-close',
      title: 'shift-close:close.title',
      icon: 'cash-lock',
      group: 'shift',
      role: 'supervisor',
      needs: ['shift'],
      component: CloseShiftSection,
    },
    {
      id: 'printer',
      title: 'receipts:settings.title',
      icon: 'printer-outline',
      group: 'device',
      role: 'supervisor',
      needs: ['device'],
      component: PrinterSection,
    },
  ],
};
