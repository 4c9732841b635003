import { PrinterSection } from '@/features/receipts/screens/PrinterSection';
import { ReceiptScreen } from '@/features/receipts/screens/ReceiptScreen';
import type { Registry } from '../Registry';

declare module '@/shared/navigation/routes' {
  interface Routes {
    Receipt: { subjectId: string };
  }
}

export const counter: Registry = {
  routes: { Receipt: ReceiptScreen },
  settings: [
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
