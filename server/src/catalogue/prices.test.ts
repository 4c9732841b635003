import { randomUUID } from 'node:crypto';
import { addStation } from '@/test/server/builders';
import { useServer } from '@/test/server/useServer';

const server = useServer();
const inHours = hours => new Date(Date.now() + hours * 3_600_000).toISOString();

async function setUp() {
  const { admin, till, fuel } = await addStation(server);
  const url = `/products/${fuel.id}`;
  const request = async values => ({
    id: randomUUID(),
    version: (await admin.get(url)).body.version,
    from: null,
    jumpConfirmed: false,
    ...values,
  });
  return {
    ...{ admin, url, request },
    change: async values => admin.post(`${url}/prices`, await request(values)),
    pulled: async () => (await till.get('/sync/catalogue')).body.products.find(({ id }) => id === fuel.id),
    history: async () => (await admin.get(`${url}/prices`)).body.items.map(({ price, state }) => [price, state]),
    audited: async () =>
      (await server.query('select action from audit_entry where subject_id = $1 order by id', fuel.id)).map(({ action }) => action),
  };
}

test('prices change now or later, travel ahead to the till, and can be cancelled until they begin', async () => {
  const { admin, url, change, pulled, history, audited } = await setUp();
  const [soon, later] = [inHours(1), inHours(2)];
  await change({ price: 2050 });
  await change({ price: 2100, from: soon });
  await change({ price: 2150, from: later });
  expect(await pulled()).toMatchObject({
    price: 2050,
    priceChanges: [
      { from: soon, price: 2100 },
      { from: later, price: 2150 },
    ],
  });

  await admin.delete(`${url}/prices/${soon}`);
  expect((await pulled()).priceChanges).toEqual([{ from: later, price: 2150 }]);
  expect(await history()).toEqual([
    [2150, 'scheduled'],
    [2100, 'cancelled'],
    [2050, 'begun'],
    [2000, 'begun'],
  ]);
  expect(await audited()).toEqual(['price.changed', 'price.scheduled', 'price.scheduled', 'price.cancelled']);

  const begun = (await admin.get(`${url}/prices?search=2,05`)).body.items;
  expect(begun).toMatchObject([{ price: 2050, setBy: 'Test admin' }]);
  expect((await admin.delete(`${url}/prices/${begun[0].from}`)).body.code).toBe('priceNotScheduled');
  expect((await admin.delete(`${url}/prices/soon`)).status).toBe(400);
});

test('a second price for the same time replaces the first', async () => {
  const { change, pulled } = await setUp();
  const from = inHours(1);
  await change({ price: 2100, from });
  await change({ price: 2090, from });
  expect((await pulled()).priceChanges).toEqual([{ from, price: 2090 }]);
});

test('a jump of over a tenth, from the price that holds by then, must be confirmed', async () => {
  const { change, pulled } = await setUp();
  expect((await change({ price: 2201 })).body.code).toBe('largePriceJump');
  expect((await change({ price: 199 })).body.code).toBe('largePriceJump');
  expect((await change({ price: 2200, from: inHours(1) })).status).toBe(200);
  expect((await change({ price: 2400, from: inHours(2) })).status).toBe(200);
  await change({ price: 3000, jumpConfirmed: true });
  expect((await pulled()).price).toBe(3000);
});

test('a time that has passed and a price of nothing are refused', async () => {
  const { change, history } = await setUp();
  expect((await change({ price: 2010, from: inHours(-1) })).body.code).toBe('timeHasPassed');
  expect((await change({ price: 0, jumpConfirmed: true })).body.code).toBe('fuelIsFree');
  expect(await history()).toHaveLength(1);
});

test('a retry is applied once, and a price set on an old view is a conflict', async () => {
  const { admin, url, request, history } = await setUp();
  const [first, second] = [await request({ price: 2010 }), await request({ price: 2020 })];
  await admin.post(`${url}/prices`, first);
  expect((await admin.post(`${url}/prices`, first)).status).toBe(200);
  expect((await admin.post(`${url}/prices`, second)).body.code).toBe('editConflict');
  expect(await history()).toHaveLength(2);
});

test("another station's administrator neither sees nor changes the prices", async () => {
  const { url, change, request, pulled } = await setUp();
  const { admin: stranger } = await addStation(server);
  const from = inHours(1);
  await change({ price: 2100, from });
  const { version } = (await stranger.get(url)).body;

  expect((await stranger.post(`${url}/prices`, await request({ price: 2010, version }))).body.code).toBe('notInRange');
  expect((await stranger.delete(`${url}/prices/${from}`)).status).toBe(409);
  expect((await stranger.get(`${url}/prices`)).body.items).toEqual([]);
  expect(await pulled()).toMatchObject({ price: 2000, priceChanges: [{ price: 2100 }] });
});
