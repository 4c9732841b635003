import { randomUUID } from 'node:crypto';
import { shiftTotals } from '@pumpside/domain/counter/shiftTotals';
import fc from 'fast-check';
import { addAccount, addCustomer, addRule, addStation, addTill } from '@/test/server/builders';
import { lineOf, refundOf, returnOf, saleOf, shiftOf, voidOf } from '@/test/server/records';
import { useServer } from '@/test/server/useServer';
import { writtenOff } from '@/test/server/writtenOff';

const server = useServer();

const EVER = 'from=2000-01-01&to=2999-12-31';

async function book(till, entity, record) {
  expect((await till.push(entity, record)).body).toHaveProperty('id');
  return record;
}

test('takings are net of voids, returns and write-offs in every breakdown', async () => {
  const station = await addStation(server);
  const { admin, cashier, supervisor, till, fuel, goods } = station;
  const second = await addTill(server, station, supervisor);
  const account = await addAccount(server, { balance: 10_000, allowedProductIds: [fuel.id] });
  const at = '2026-03-02T08:30:00.000Z';

  await book(till, 'sale', saleOf(till, { at, lines: [lineOf(fuel, 4000)], rules: [await addRule(server, station.id)] }));
  await book(second, 'sale', saleOf(second, { at, lines: [lineOf(fuel, 1000)], account }));
  const washes = await book(till, 'sale', saleOf(till, { at, lines: [lineOf(goods, 300)], method: 'card' }));
  await book(till, 'return', returnOf(till, washes, supervisor.actor, { at: '2026-03-03T17:00:00.000Z' }));
  await book(till, 'void', voidOf(await book(till, 'sale', saleOf(till, { at, lines: [lineOf(fuel, 500)] })), supervisor.actor));
  await book(till, 'sale', writtenOff(saleOf(till, { at, lines: [lineOf(fuel, 700)] }), supervisor.actor));

  const { totals, by } = (await admin.get(`/reports/takings?${EVER}`)).body;
  expect(totals).toEqual({
    ...{ sales: 3, takings: 11_600, volume: 5000, tax: 2013, discounts: 400, pointsRedeemed: 0 },
    ...{ voided: 1000, returned: 1000, writtenOff: 1400, volumeWrittenOff: 700 },
  });
  const brief = rows => rows.map(({ key, takings, volume, sales }) => [key, takings, volume, sales]);
  expect(brief(by.day)).toEqual([
    ['2026-03-02', 12_600, 5000, 3],
    ['2026-03-03', -1000, 0, 0],
  ]);
  expect(brief(by.hour)).toEqual([
    ['8', 12_600, 5000, 3],
    ['17', -1000, 0, 0],
  ]);
  expect(brief(by.cashier)).toEqual([
    [cashier.id, 10_600, 4000, 2],
    [supervisor.id, 2000, 1000, 1],
    ['', -1000, 0, 0],
  ]);
  expect(by.grade).toEqual([{ key: fuel.id, name: 'Unleaded 95', takings: 9600, volume: 5000, sales: 2 }]);
  expect(by.method).toMatchObject([
    { key: 'cash', takings: 7600 },
    { key: 'card', takings: 2000 },
    { key: 'commercialAccount', takings: 2000 },
  ]);
});

test('whatever happens in a shift, the reports agree with its Z-report', async () => {
  const deeds = fc.record({
    volume: fc.integer({ min: 1, max: 9000 }),
    method: fc.constantFrom('cash', 'card'),
    points: fc.constantFrom(0, 150),
    fate: fc.constantFrom('kept', 'voided', 'returned', 'writtenOff', 'writtenOffAndVoided', 'partlyWrittenOff', 'cancelled'),
  });
  const agree = async wanted => {
    const { admin, supervisor, till, fuel, goods } = await addStation(server);
    const customer = await addCustomer(server, { points: 100_000 });
    const records = { sales: [], voids: [], returns: [], topUps: [], movements: [], reviews: [] };
    await book(till, 'shift', shiftOf(till));
    for (const { volume, method, points, fate } of wanted) {
      const lost = fate.startsWith('writtenOff');
      let sale = saleOf(till, {
        lines: fate === 'cancelled' ? [] : [lineOf(fuel, volume), lineOf(goods, 200)],
        method,
        ...(!lost && { customer, points }),
      });
      if (lost) sale = writtenOff(sale, supervisor.actor);
      if (fate === 'partlyWrittenOff') sale = writtenOff(sale, supervisor.actor, { amount: 100 });
      if (fate === 'cancelled')
        sale = {
          ...sale,
          payments: [{ ...sale.payments[0], amount: 2000, cashGiven: sale.cashGiven === null ? null : 2000 }],
          refunds: [refundOf(sale, 2000)],
        };
      records.sales.push(await book(till, 'sale', sale));
      if (/voided/i.test(fate)) records.voids.push(await book(till, 'void', voidOf(sale, supervisor.actor, lost ? { refunds: [] } : {})));
      if (fate === 'returned' && points === 0) records.returns.push(await book(till, 'return', returnOf(till, sale, supervisor.actor)));
    }

    const z = shiftTotals(records);
    const figures = { sales: z.sales.count, takings: z.takings, volume: z.grades[0]?.volume ?? 0 };
    const { totals, by } = (await admin.get(`/reports/takings?${EVER}`)).body;
    expect(totals).toEqual({
      ...figures,
      tax: z.tax[0]?.amount ?? 0,
      discounts: z.discounts.rules + z.discounts.coupons,
      pointsRedeemed: z.points.redeemed,
      voided: z.voids.amount,
      returned: z.returns.amount,
      writtenOff: z.writeOffs.driveOff.amount,
      volumeWrittenOff: z.grades[0]?.volumeWrittenOff ?? 0,
    });
    for (const [method, amount] of Object.entries(z.methods))
      expect(by.method.find(({ key }) => key === method)?.takings ?? 0).toBe(amount);
    expect(by.cashier[0]?.takings).toBe(z.operators[0]?.amount);
    expect(by.grade[0]?.takings ?? 0).toBe(z.grades[0]?.amount ?? 0);
    expect((await admin.get(`/reports/shifts?${EVER}`)).body.items).toMatchObject([figures]);
  };
  await fc.assert(fc.asyncProperty(fc.array(deeds, { minLength: 1, maxLength: 10 }), agree), { seed: 7, numRuns: 12, endOnFailure: true });
});

test("a late sale falls on the station's day and hour, once, and in no other station's report", async () => {
  const { admin, till, goods } = await addStation(server, { timeZone: 'America/Chicago' });
  const item = till.item('sale', saleOf(till, { at: '2026-01-16T05:30:00.000Z', lines: [lineOf(goods)] }));
  await Promise.all([till.post('/sync/outbox', item), till.post('/sync/outbox', item)]);
  const on = async (who, day) => (await who.get(`/reports/takings?from=${day}&to=${day}`)).body;
  expect((await on(admin, '2026-01-15')).by.hour).toMatchObject([{ key: '23', takings: 1000, sales: 1 }]);
  expect((await on(admin, '2026-01-16')).totals.takings).toBe(0);
  expect((await on((await addStation(server)).admin, '2026-01-15')).totals.takings).toBe(0);
});

test('shifts show their variances, and exports keep a formula as text', async () => {
  const { admin, cashier, supervisor, till, goods } = await addStation(server, { timeZone: 'Europe/Berlin' });
  await server.query(`update employee set display_name = '=1+1' where id = $1`, cashier.id);
  await book(till, 'sale', saleOf(till, { at: '2026-02-01T21:30:00.000Z', lines: [lineOf(goods)] }));
  const night = { openedAt: '2026-02-01T21:00:00.000Z', closedAt: '2026-02-02T05:00:00.000Z' };
  await book(
    till,
    'shift',
    shiftOf(till, { ...night, state: 'closed', closedBy: supervisor.actor, expectedCash: 11_000, countedCash: 10_900 })
  );
  await book(till, 'shift', shiftOf(till, { id: randomUUID(), openedAt: '2026-02-02T23:30:00.000Z' }));

  const variances = async query => (await admin.get(`/reports/shifts?${query}`)).body.items.map(({ variance }) => variance);
  expect(await variances(EVER)).toEqual([null, -100]);
  expect(await variances('from=2026-02-02&to=2026-02-02')).toEqual([-100]);
  expect(await variances(`${EVER}&search=supervisor`)).toEqual([-100]);

  const lines = async path => (await admin.get(`/reports/${path}/csv?${EVER}`)).body.text.split('\r\n');
  expect(await lines('shifts')).toContain(
    `Test till,2026-02-01 22:00,"'=1+1",2026-02-02 06:00,Test supervisor,1,10.00,0.00,100.00,110.00,109.00,0.00,1.00`
  );
  expect((await lines('takings')).slice(1, -1)).toEqual([
    'day,2026-02-01,10.00,0.00,1',
    'hour,22,10.00,0.00,1',
    'method,cash,10.00,,',
    `cashier,"'=1+1",10.00,0.00,1`,
  ]);
});

test('points outstanding leave out balances below zero', async () => {
  const { admin } = await addStation(server);
  const outstanding = async () => (await admin.get('/reports/points')).body.points;
  const before = await outstanding();
  await addCustomer(server, { points: 1200 });
  await addCustomer(server, { points: -50 });
  expect(await outstanding()).toBe(before + 1200);
});

test.each(['from=2026-02-02&to=2026-02-01', 'from=2026-02-30&to=2026-03-01', 'from=2026-02-01'])(
  'the period %s is refused',
  async period => {
    expect((await (await addStation(server)).admin.get(`/reports/takings?${period}`)).status).toBe(400);
  }
);
