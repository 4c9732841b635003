import { randomUUID } from 'node:crypto';
import { addCoupon, addEmployee, addRule, addStation, addTill } from '@/test/server/builders';
import { clientOf } from '@/test/server/client';
import { lineOf, saleOf, shiftOf } from '@/test/server/records';
import { ROUTE_TABLE } from '@/test/server/routeTable';
import { useMailbox } from '@/test/server/useMailbox';
import { useServer } from '@/test/server/useServer';

const server = useServer(useMailbox().env);

const ROWS = ROUTE_TABLE.flatMap(({ routes, callers }) => routes.map(route => ({ route, allowed: callers })));
const ROUTES = ROWS.map(({ route }) => route);

function call(client, route, ids = [], body = {}) {
  const [method, pattern] = route.split(' ');
  const given = [...ids];
  const path = pattern.replace(/:\w+/g, () => given.shift() ?? randomUUID());
  return client.send(method, `${path}?from=2000-01-01&to=2999-12-31`, method === 'POST' || method === 'PUT' ? body : undefined);
}

test('the table holds each route of the server once', () => {
  expect([...ROUTES].sort()).toEqual([...server.app.routeAccess.keys()].sort());
});

describe('who is let in', () => {
  let callers;

  async function everyCaller() {
    const station = await addStation(server);
    const { cashier, supervisor, admin, till } = station;
    const anAdmin = (values = {}) => addEmployee(server, { stationId: station.id, role: 'admin', ...values });
    const at = ({ deviceKey }, { token = undefined }) => clientOf(server, { token, deviceKey });
    const [revoked, steppedDown] = [await addTill(server, station, admin), await anAdmin()];
    await revoked.revoke();
    await steppedDown.post('/auth/step-down');
    return {
      ...{ cashier, supervisor, admin },
      'no token': clientOf(server),
      'unknown token': clientOf(server, { token: 'unknown' }),
      'till without a token': at(till, {}),
      'cashier at a till': till,
      'supervisor at a till': at(till, supervisor),
      'admin at a till': at(till, admin),
      'admin who left the till': at(till, steppedDown),
      'admin at a revoked till': revoked,
      "admin at another station's till": at(till, (await addStation(server)).admin),
      'admin with a first password': at(till, await anAdmin({ mustChangePassword: true })),
      'admin without a station': await anAdmin({ stationId: null }),
      'deactivated admin': at(till, await anAdmin({ active: false })),
    };
  }

  beforeAll(async () => {
    callers = await everyCaller();
    await server.query('create table issued_token as table token');
  });

  test.each(ROWS)('$route', async ({ route, allowed }) => {
    const letIn = [];
    for (const [name, client] of Object.entries(callers)) {
      const { status } = await call(client, route);
      expect(status).toBeLessThan(500);
      if (status !== 401 && status !== 403) letIn.push(name);
      // Signing out and stepping down use up a token that the next caller shares.
      if (route.includes('/auth/')) await server.query('delete from token; insert into token table issued_token');
    }
    expect(new Set(letIn)).toEqual(new Set(allowed));
  });
});

describe("another station's administrator", () => {
  /** Every station serves the same customers, takes the same coupons and sets its own prices for the same products. */
  const SHARED = /^\w+ \/(customers|cards|accounts|coupons)\/|^GET \/(issued-coupons|coupon-batches)\/:id$|^(GET|POST) \/products\//;
  const NAME = 'Confidential';
  let own;

  const staffEdit = { displayName: NAME, role: 'cashier', email: 'own@staff.example', active: true, version: 1 };
  const product = async ({ id }, reader = own.admin) => (await reader.get(`/products/${id}`)).body;

  async function aBatch() {
    const batch = { id: randomUUID(), name: 'Batch', size: 1, terms: own.coupon, version: 1 };
    await own.admin.post('/coupon-batches', batch);
    return [[batch.id], batch];
  }

  async function anImport() {
    const { body } = await own.admin.send('POST', '/imports', 'Name,Price\nTea,2.00', { 'content-type': 'application/octet-stream' });
    return [[body.id], { kind: 'products', fileName: 'tea.csv' }];
  }

  /** A sound request for each route that names a record of one station. */
  const OWNED = {
    'GET /shifts/:id/totals': () => [[own.till.shiftId]],
    'POST /sales/:id/receipt-mail': () => [[own.sale.id], { to: 'driver@customers.example' }],
    'GET /staff/:id': () => [[own.hired.id]],
    'PUT /staff/:id': () => [[own.hired.id], staffEdit],
    'POST /staff/:id/invitation': () => [[own.hired.id]],
    'POST /staff/:id/first-password': () => [[own.hired.id]],
    'DELETE /staff/:id/pin': () => [[own.hired.id]],
    'PUT /products/:id': async editor => [[own.goods.id], { ...(await product(own.goods, editor)), name: 'Renamed' }],
    'DELETE /products/:id/prices/:from': async () => {
      const from = new Date(Date.now() + 86_400_000).toISOString();
      await own.admin.post(`/products/${own.fuel.id}/prices`, {
        ...(await product(own.fuel)),
        id: randomUUID(),
        price: 2010,
        from,
        jumpConfirmed: false,
      });
      return [[own.fuel.id, from]];
    },
    'GET /discount-rules/:id': () => [[own.rule.id]],
    'PUT /discount-rules/:id': () => [[own.rule.id], { ...own.rule, version: 1 }],
    'PUT /issued-coupons/:id': () => [[own.coupon.code], { terms: own.coupon, version: 1 }],
    'PUT /coupon-batches/:id': aBatch,
    'GET /coupon-batches/:id/codes': aBatch,
    'GET /coupon-batches/:id/csv': aBatch,
    'GET /imports/:id': anImport,
    'POST /imports/:id/preview': anImport,
    'POST /imports/:id/run': anImport,
    'POST /devices/:id/revocation': () => [[own.till.id]],
    'POST /attention/:id/closure': async () => [[(await own.admin.get('/attention')).body.items[0].id], { note: NAME }],
  };

  const adminAtATill = station => addTill(server, station, station.admin);

  beforeAll(async () => {
    const station = await addStation(server, { controllerKey: NAME });
    const { till, goods } = station;
    const hired = await addEmployee(server, { stationId: station.id, role: 'cashier', displayName: NAME, email: staffEdit.email });
    const sale = saleOf(till, { lines: [lineOf({ ...goods, price: 10 })], operator: hired.actor });
    await till.push('shift', shiftOf(till));
    await till.push('sale', sale);
    const [rule, coupon] = [await addRule(server, station.id), await addCoupon(server, station.id)];
    own = {
      ...station,
      hired,
      sale,
      rule,
      coupon,
      client: await adminAtATill(station),
      stranger: await adminAtATill(await addStation(server)),
    };
  });

  test('is tried on each route that names a record', () => {
    const named = ROUTES.filter(route => route.includes(':') && !SHARED.test(route) && !route.includes('/holds/'));
    expect(Object.keys(OWNED).sort()).toEqual(named.sort());
  });

  test.each(ROUTES.filter(route => /^GET [^:]+$/.test(route)))('finds nothing of ours in %s', async route => {
    const { status, body } = await call(own.stranger, route);
    expect(status).toBe(200);
    for (const ours of [NAME, own.id, own.rule.id, own.till.id, own.till.shiftId, own.till.receiptPrefix])
      expect(JSON.stringify(body)).not.toContain(ours);
  });

  test.each(Object.keys(OWNED))('is refused by %s, and ours is not', async route => {
    const { body } = await call(own.stranger, route, ...(await OWNED[route](own.stranger)));
    expect(['notFound', 'ownedElsewhere', 'saleNotSynced', 'priceNotScheduled', 'fileGone']).toContain(body.code);
    expect((await call(own.client, route, ...(await OWNED[route](own.client)))).status).toBe(200);
  });

  test('can neither replace nor free our hold', async () => {
    const [saleId, hold] = [randomUUID(), { customerId: null, points: 0, account: null, couponCodes: [] }];
    await own.client.put(`/holds/${saleId}`, hold);
    await own.stranger.put(`/holds/${saleId}`, hold);
    await own.stranger.delete(`/holds/${saleId}`);
    expect(await server.query('select station_id from hold where sale_id = $1', saleId)).toEqual([{ station_id: own.id }]);
  });
});
