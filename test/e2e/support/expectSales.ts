import { expect } from '@playwright/test';
import type { TestServer } from '../../server/startServer';

/** Waits until the server has these sales and no others, in the order of their receipts. */
export function expectSales(server: TestServer, ...sales: object[]) {
  return expect.poll(() => server.query('select * from sale order by receipt_number')).toMatchObject(sales);
}
