import { receiptSchema } from '@pumpside/domain/receipts/receipt';
import { PRINTER_NAME } from '@/dev/forecourt/startForecourt';
import { ACCOUNTS, COUPONS, CUSTOMERS } from '@/dev/sample/codes';
import { eventually } from '@/test/eventually';
import { asPrinted, rowsOn } from '@/test/receipts';
import { useRig } from '@/test/rig/useRig';

const rig = useRig();

async function tillWithPrinter(setup = {}) {
  const till = await rig.addTill({ as: 'supervisor' });
  await till.printing.changeSetup({ printer: PRINTER_NAME, paperWidth: 58, ...setup });
  return till;
}

const untilPrinted = (till, count) =>
  eventually(() => {
    expect([rig.forecourt.printer.jobs.length, till.printing.store.getState().waiting]).toEqual([count, []]);
    return rig.forecourt.printer.jobs.map(asPrinted);
  });

test('a prepay gets a slip, and then a receipt with every discount, the refund, the tax and the new points balance', async () => {
  const till = await rig.addTill();
  await till.attach(CUSTOMERS.gold.cardCode);
  await till.addGoods('Coffee', 'Coffee');
  await till.cart.addFuel('2-1', { mode: 'amount', value: 5000 });
  await till.addCoupon(COUPONS.fixed);
  await till.cart.change({ type: 'pointsRequested', points: 450 });
  const { id } = await till.payCash('50.00');
  await rig.pumps.pump(2).deliver('20.00');
  const { sale } = await till.untilPump(2, 'refund');
  await till.payment.giveRefund(id, sale.refunds[0].id);
  await till.restart();

  const [slip, receipt] = await till.receipts.about(id);
  expect(slip.receipt).toMatchObject({ title: 'Prepayment slip', number: null });
  expect(rowsOn(slip)).toEqual(expect.arrayContaining(['Unleaded 95, pump 2 | 50.00', 'Total | €42.47', 'Change | 7.53']));
  expect(receiptSchema.parse(receipt.receipt)).toMatchObject({
    seller: 'Harbour Road Service Station',
    sellerDetails: ['1 Harbour Road', 'Sampletown', 'Tax number IE0000000X'],
    number: expect.stringMatching(/-000001$/),
  });
  expect(rowsOn(receipt).slice(2)).toEqual([
    'Operator | Sample Cashier',
    'Coffee | 5.00',
    '2 × 2.50',
    '5% off | −0.25',
    'Unleaded 95, pump 2 | 35.98',
    '20.00 L × 1.799',
    '0.10 off a litre | −2.00',
    'Coupon FIVEOFF | −5.00',
    'Subtotal | 40.98',
    'Discounts | −7.25',
    'Paid in points | −4.50',
    'Total | €29.23',
    'Cash | 50.00',
    'Change | 7.53',
    'Refund in cash | 13.24',
    '9% in 4.14 | 0.34',
    '21% in 29.59 | 5.14',
    'Points used | 450',
    'Points earned | 2',
    'Points balance | 2,002',
  ]);
});

test('the printer gets the receipt with a drawer kick, and a reprint says COPY and leaves the drawer shut', async () => {
  const till = await tillWithPrinter();
  await till.addGoods('Crème brûlée pot');
  const sale = await till.payCash('5');
  await untilPrinted(till, 1);
  await till.restart();
  await till.untilConnected();
  await till.printing.print((await till.receipts.about(sale.id))[0]);

  const [original, copy] = await untilPrinted(till, 2);
  expect(original).toEqual({
    drawerKicks: 1,
    cuts: 1,
    lines: [
      '  Harbour Road Service Station',
      '         1 Harbour Road',
      '           Sampletown',
      '     Tax number IE0000000X',
      '--------------------------------',
      '            Receipt',
      expect.stringMatching(/^ +\w+-000001$/),
      '--------------------------------',
      expect.stringMatching(/^Time +\w{3} \d+, \d{4}, \d+:\d\d [AP]M$/),
      'Till                      Till 1',
      'Operator       Sample Supervisor',
      '--------------------------------',
      'Crème brûlée pot            2.95',
      '  1 × 2.95',
      '--------------------------------',
      'Total                      €2.95',
      'Cash                        5.00',
      'Change                      2.05',
      '--------------------------------',
      'Tax included',
      '9% in 2.95                  0.24',
      '--------------------------------',
      '    Thank you. Drive safely.',
    ],
  });
  expect(copy).toEqual({ drawerKicks: 0, cuts: 1, lines: original.lines.toSpliced(5, 0, '              COPY') });
});

test('sales go through while the printer is broken, and a retry prints them in order as originals', async () => {
  const till = await tillWithPrinter();
  rig.forecourt.printer.working = false;
  const sales = [await till.sellGoods('Coffee'), await till.sellGoods('Tea')];
  expect(sales.map(({ settlement }) => settlement)).toEqual(['paid', 'paid']);
  await eventually(() => expect(till.printing.store.getState().failure.jobs).toHaveLength(2));

  rig.forecourt.printer.working = true;
  till.printing.retry();
  const jobs = await untilPrinted(till, 2);
  expect(jobs.map(({ lines, drawerKicks }) => [lines.join().match(/Coffee|Tea|COPY/g), drawerKicks])).toEqual([
    [['Coffee'], 0],
    [['Tea'], 1],
  ]);
  expect(till.printing.store.getState().failure).toBeNull();
});

test('a sale does not wait for a printer that never answers', async () => {
  const till = await tillWithPrinter();
  rig.forecourt.link.stall();
  await till.sellGoods('Coffee');
  expect((await till.sellGoods('Tea')).settlement).toBe('paid');
  expect(till.printing.store.getState().waiting).toHaveLength(2);
});

test('a fleet fill that ends under the lock prints its plate, and the drawer stays shut', async () => {
  const till = await tillWithPrinter();
  await till.attach(CUSTOMERS.courier.cardCode);
  const { account } = await till.guard.allowance(ACCOUNTS.courier.id);
  await till.fueling.dispense({ nozzleId: '3-3', volume: 5000, account, vehicle: { plate: 'VAN-207', odometer: 84_210 } });
  till.operators.lock();
  await rig.pumps.pump(3).deliver('30.00');

  const [{ lines, drawerKicks }] = await untilPrinted(till, 1);
  expect(drawerKicks).toBe(0);
  expect(lines).toEqual(
    expect.arrayContaining(['Commercial account         52.77', 'Plate                    VAN-207', 'Odometer                  84,210'])
  );
});

test('with printing on request, cash opens the drawer and uses no paper', async () => {
  const till = await tillWithPrinter({ printsEveryReceipt: false });
  await till.sellGoods('Coffee');
  expect(await untilPrinted(till, 1)).toEqual([{ lines: [], drawerKicks: 1, cuts: 0 }]);
});

test('without a printer, only Print opens the dialog, and whatever follows the original is a copy', async () => {
  const till = await rig.addTill();
  const [stored] = await till.receipts.about((await till.sellGoods('Coffee')).id);
  await expect(till.printing.changeSetup({ printer: PRINTER_NAME })).rejects.toThrow('supervisorNeeded');
  await till.printing.print(stored);
  await till.printing.print(stored);
  await till.printing.share(stored);
  expect(till.printed.map(html => html.match(/COPY|Coffee/g))).toEqual([['Coffee'], ['COPY', 'Coffee']]);
  expect(till.shared).toEqual([
    { name: `${stored.receipt.number}.txt`, mimeType: 'text/plain', text: expect.stringMatching(/COPY[^]+Coffee +2\.50/) },
  ]);
});

test('the receipt of a voided sale says so, also on its first print', async () => {
  const till = await rig.addTill({ as: 'supervisor' });
  const { id } = await till.sellGoods('Coffee');
  await till.corrections.voidSale(id, { reason: 'Spilt', fuel: 'ringUp' });
  for (const stored of await till.receipts.about(id)) await till.printing.print(stored);
  expect(till.printed.map(html => html.match(/(?<=<h2>)[^<]+/g))).toEqual([['COPY OF A VOIDED SALE', 'Receipt'], ['Void']]);
});
