import { randomUUID } from 'node:crypto';
import { hashPassword } from '@pumpside/server/auth/passwords';
import { randomCode } from '@pumpside/server/auth/secrets';
import { issueToken } from '@pumpside/server/auth/tokens';
import { addProducts } from '@pumpside/server/catalogue/addProducts';
import { addCustomers } from '@pumpside/server/customers/addCustomers';
import { account } from '@pumpside/server/customers/schema';
import { transaction } from '@pumpside/server/database/connect';
import { postPoints, postToAccount } from '@pumpside/server/ledgers/post';
import { coupon, discountRule } from '@pumpside/server/promotions/schema';
import { couponFields, ruleFields } from '@pumpside/server/pull/fields';
import { employee } from '@pumpside/server/staff/schema';
import { bindDevice } from '@pumpside/server/stations/bindDevice';
import { station } from '@pumpside/server/stations/schema';
import { clientOf } from './client';
import type { TestServer } from './startServer';

// Each builder makes new records, so the tests of a file share a database without meeting each other.

/** A signed-in employee, who is also a client. They have a password only if one is given. */
export async function addEmployee(server: TestServer, { password, ...values }) {
  const id = values.id ?? `${values.role}-${randomCode(6).toLowerCase()}`;
  const [row] = await server.db
    .insert(employee)
    .values({ id, displayName: `Test ${values.role}`, passwordHash: password && (await hashPassword(password)), ...values })
    .returning();
  return { id, actor: { id, name: row.displayName }, ...clientOf(server, await issueToken(server.db, id)) };
}

/** A client on a newly bound device. `item` wraps a payload with the till's next sequence number, and `push` also sends it. */
export async function addTill(server: TestServer, { admin, cashier }, operator = cashier) {
  const { station, device, deviceKey } = await transaction(server.db, tx => bindDevice(tx, admin.actor, { deviceName: 'Test till' }));
  const client = clientOf(server, { token: operator.token, deviceKey });
  let seq = 0;
  let counter = 0;
  const item = (entity, payload, envelope = {}) => {
    return {
      id: randomUUID(),
      version: 1,
      seq: (seq += 1),
      dependsOn: null,
      createdAt: new Date().toISOString(),
      entity,
      payload,
      ...envelope,
    };
  };
  return {
    ...client,
    ...device,
    stationId: station.id,
    operator: operator.actor,
    shiftId: randomUUID(),
    nextReceipt: () => ({ prefix: device.receiptPrefix, counter: (counter += 1) }),
    item,
    push: (entity, payload, envelope?) => client.post('/sync/outbox', item(entity, payload, envelope)),
    revoke: () => server.query('update device set revoked_at = now() where id = $1', device.id),
  };
}

export async function addProduct(server: TestServer, stationId: string, values = {}) {
  const product = { name: 'Coffee', kind: 'goods', unit: 'piece', price: 2500, ...values };
  const [id] = await transaction(server.db, tx => addProducts(tx, { stationId, actor: null }, [product]));
  return { id, ...product };
}

/** A station at 21 % tax with an employee of each role, a till signed in as the cashier, fuel at 2.000 and goods at 10.00. */
export async function addStation(server: TestServer, values = {}) {
  const seller = { name: 'Test station', address: '', taxNumber: '', footer: '' };
  const [row] = await server.db
    .insert(station)
    .values({ name: 'Test station', currency: 'EUR', taxRate: 21_000, timeZone: 'UTC', seller, ...values })
    .returning();
  const [cashier, supervisor, admin] = await Promise.all(
    ['cashier', 'supervisor', 'admin'].map(role => addEmployee(server, { stationId: row.id, role }))
  );
  return {
    ...row,
    cashier,
    supervisor,
    admin,
    till: await addTill(server, { admin, cashier }),
    fuel: await addProduct(server, row.id, { name: 'Unleaded 95', shortName: '95', kind: 'fuel', unit: 'litre', price: 2000 }),
    goods: await addProduct(server, row.id, { name: 'Car wash', price: 10_000 }),
  };
}

export async function addCustomer(server: TestServer, { points = 0, ...values } = {}) {
  const wanted = { name: 'Test Customer', tier: 'basic', ...values };
  const [added] = await transaction(server.db, tx => addCustomers(tx, [wanted]));
  if (points) await postPoints(server.db, { customerId: added.id, kind: 'opening', points });
  return { ...wanted, ...added, pointsBalance: points };
}

/** Without a `customerId`, it gets a customer of its own. */
export async function addAccount(server: TestServer, { balance = 0, ...values } = {}) {
  const customerId = values.customerId ?? (await addCustomer(server)).id;
  const [row] = await server.db
    .insert(account)
    .values({ customerId, type: 'commercial', timeZone: 'UTC', ...values })
    .returning();
  if (balance) await postToAccount(server.db, { accountId: row.id, kind: 'opening', amount: balance });
  return { ...row, balance };
}

/** By default, 0.10 off a litre for everyone. */
export async function addRule(server: TestServer, stationId: string, values = {}) {
  return (
    await server.db
      .insert(discountRule)
      .values({ stationId, kind: 'perLitre', value: 100, ...values })
      .returning(ruleFields)
  )[0];
}

/** By default, 5.00 off, once. */
export async function addCoupon(server: TestServer, stationId: string, values = {}) {
  const usual = {
    code: randomCode(10),
    kind: 'fixed',
    value: 500,
    singleUse: true,
    validFrom: '2020-01-01T00:00:00Z',
    validTo: '2100-01-01T00:00:00Z',
  };
  return (
    await server.db
      .insert(coupon)
      .values({ stationId, ...usual, ...values })
      .returning(couponFields)
  )[0];
}
