import { PrintService } from '@/features/receipts/services/PrintService';
import { ReceiptBook } from '@/features/receipts/services/ReceiptBook';
import { ReceiptNumbers } from '@/features/receipts/services/ReceiptNumbers';
import type { WithProducts } from './products';

export interface WithReceipts extends WithProducts {
  receiptNumbers: ReceiptNumbers;
  printing: PrintService;
  receipts: ReceiptBook;
}

export function wireReceipts(deps: WithProducts): WithReceipts {
  const printing = new PrintService(deps);
  return { ...deps, receiptNumbers: new ReceiptNumbers(deps), printing, receipts: new ReceiptBook({ ...deps, printing }) };
}
