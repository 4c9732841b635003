import { ReceiptNumbers } from '@/features/receipts/services/ReceiptNumbers';
import type { WithProducts } from './products';

export interface WithReceipts extends WithProducts {
  receiptNumbers: ReceiptNumbers;
}

export const tables: string[] = [];

export function wire(deps: WithProducts): WithReceipts {
  return { ...deps, receiptNumbers: new ReceiptNumbers(deps) };
}
