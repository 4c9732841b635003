import { randomUUID } from 'node:crypto';
import { addStation, addTill } from '@/test/server/builders';
import { refused } from '@/test/server/inspect';
import { useServer } from '@/test/server/useServer';

const server = useServer();
let station, till;
beforeEach(async () => {
  station = await addStation(server);
  till = station.till;
});

test("a supervisor's nozzle mapping reaches the station's other tills, and a faulty one changes nothing", async () => {
  const nozzle = { id: '2-1', pumpNo: 2, nozzleNo: 1, productId: station.fuel.id };
  const setup = {
    controllerHost: '127.0.0.1',
    controllerPort: 7071,
    controllerTls: true,
    nozzles: [nozzle],
    approvedBy: station.supervisor.actor,
  };
  await till.push('forecourtSetup', setup);

  for (const nozzles of [[nozzle, nozzle], [{ ...nozzle, id: '9-9' }], [{ ...nozzle, productId: station.goods.id }]]) {
    expect(await till.push('forecourtSetup', { ...setup, nozzles })).toMatchObject(refused(422, 'invalidMapping'));
  }
  expect(await till.push('forecourtSetup', { ...setup, nozzles: [], approvedBy: station.cashier.actor })).toMatchObject(
    refused(422, 'approverNotAllowed')
  );
  const { body } = await (await addTill(server, station)).get('/sync/catalogue');
  expect(body).toMatchObject({ nozzles: [nozzle], station: { controllerPort: 7071, controllerTls: true } });
});

test('a review item is closed by a supervisor, and stays closed', async () => {
  const at = new Date().toISOString();
  const delivery = { id: randomUUID(), pumpNo: 1, nozzleNo: 1, volume: 1000, amount: 2000, unitPrice: 2000, finishedAt: at };
  const raised = {
    id: randomUUID(),
    shiftId: till.shiftId,
    reason: 'unowned',
    delivery,
    productId: null,
    saleId: null,
    volumeRecorded: 0,
    raisedAt: at,
    resolution: null,
  };
  const closedBy = ({ actor }) => ({ ...raised, resolution: { saleId: null, note: 'Checked', by: actor, at } });

  await till.push('review', raised);
  expect(await till.push('review', closedBy(station.cashier))).toMatchObject(refused(422, 'approverNotAllowed'));
  await till.push('review', closedBy(station.supervisor));
  await till.push('review', raised);
  expect(await server.query('select record from review_item where id = $1', raised.id)).toEqual([{ record: closedBy(station.supervisor) }]);
});

test("the controller's key goes to the station's own working tills, and nowhere else", async () => {
  const key = randomUUID();
  const share = ({ actor }) => till.put('/station/controller-key', { key, approvedBy: actor });
  expect(await share(station.cashier)).toMatchObject(refused(403, 'approverNotAllowed'));
  await share(station.supervisor);

  const readers = [await addTill(server, station), (await addStation(server)).till];
  expect(await Promise.all(readers.map(each => each.get('/station/controller-key')))).toMatchObject([
    { body: { key } },
    { body: { key: null } },
  ]);
  expect(JSON.stringify([await till.get('/sync/catalogue'), await server.query('select * from audit_entry')])).not.toContain(key);
  await till.revoke();
  expect(await till.get('/station/controller-key')).toMatchObject(refused(403, 'deviceRevoked'));
});
