import { withPayments } from '@pumpside/domain/sale/balance';

/** A sale from `saleOf`, of which the driver left all, or `amount`, unpaid. */
export function writtenOff(sale, approvedBy, { amount = sale.total, ...details } = {}) {
  const payments = amount === sale.total ? [] : [{ ...sale.payments[0], amount: sale.total - amount }];
  const writeOff = { kind: 'driveOff', amount, plate: null, note: '', approvedBy, ...details };
  return { ...withPayments(sale, payments), settlement: 'writtenOff', writeOff };
}
