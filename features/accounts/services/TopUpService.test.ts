import { randomUUID } from 'node:crypto';
import { ACCOUNTS, CUSTOMERS } from '@/dev/sample/codes';
import { goOffline, goOnline } from '@/test/rig/mishaps';
import { useRig } from '@/test/rig/useRig';

const rig = useRig();

const order = (amount, { id, owner } = ACCOUNTS.client) => ({ id: randomUUID(), customerId: CUSTOMERS[owner].id, accountId: id, amount });
const onTill = async till => (await till.lookups.cached(CUSTOMERS.client.id)).accounts[0].balance;
const onServer = async () => (await rig.server.query('select balance from account where id = $1', ACCOUNTS.client.id))[0].balance;
const ofShift = till => till.db.read(reader => till.topUps.ofShift(reader, till.shifts.requireOpen().id));

test('a cash top-up tapped twice offline counts once, at once, and reaches the server', async () => {
  const till = await rig.addTill();
  await goOffline(till);
  const wanted = order(3000);
  await Promise.all([till.topUps.payCash(wanted, 5000), till.topUps.payCash(wanted, 5000)]);
  expect(await ofShift(till)).toMatchObject([{ method: 'cash', amount: 3000, cashGiven: 5000, receiptNumber: { counter: 1 } }]);
  expect([await onTill(till), await onServer()]).toEqual([13_000, 10_000]);
  await goOnline(till);
  expect([await onTill(till), await onServer()]).toEqual([13_000, 13_000]);
});

test('a card top-up waits through a restart for its approval code', async () => {
  const till = await rig.addTill();
  const wanted = order(5000);
  await till.topUps.startCard(wanted);
  await till.restart();
  await expect(till.topUps.startCard(order(100))).rejects.toThrow('topUpPending');
  await expect(till.topUps.approveCard(wanted.id, '4111 1111 1111 1111')).rejects.toThrow('approvalCodeInvalid');
  expect([till.topUps.store.getState().pending, await onTill(till)]).toEqual([wanted, 10_000]);

  await till.topUps.approveCard(wanted.id, ' A12345 ');
  await till.sync.syncNow();
  expect(await ofShift(till)).toMatchObject([{ method: 'card', approvalCode: 'A12345' }]);
  expect([till.topUps.store.getState().pending, await onServer()]).toEqual([null, 15_000]);
});

test('a declined card, a bad amount, short cash and a blocked account change nothing', async () => {
  const till = await rig.addTill();
  await till.topUps.startCard(order(5000));
  await till.topUps.declineCard();
  for (const amount of [0, -5, 0.5, 1_000_001]) await expect(till.topUps.payCash(order(amount), amount)).rejects.toThrow('topUpAmount');
  await expect(till.topUps.payCash(order(2000), 1999)).rejects.toThrow('cashShort');
  await expect(till.topUps.payCash(order(2000), 200_000)).rejects.toThrow('cashTooHigh');
  await expect(till.topUps.startCard(order(2000, ACCOUNTS.blocked))).rejects.toThrow('accountBlocked');
  expect([await ofShift(till), await onTill(till)]).toEqual([[], 10_000]);
});
