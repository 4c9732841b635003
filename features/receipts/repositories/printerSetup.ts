import { StoredValue } from '@/shared/database/StoredValue';

export type PaperWidth = 58 | 80;

export interface PrinterSetup {
  /** One of the bridge's printers. Without one, receipts go through the system's print dialog, on request. */
  printer: string | null;
  paperWidth: PaperWidth;
  printsEveryReceipt: boolean;
  opensDrawer: boolean;
}

export const NO_PRINTER: PrinterSetup = { printer: null, paperWidth: 80, printsEveryReceipt: true, opensDrawer: true };

export const printerSetup = new StoredValue('receipts.printer', NO_PRINTER);
