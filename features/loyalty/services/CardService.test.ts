import { LOGINS } from '@/dev/logins';
import { COUPONS, CUSTOMERS } from '@/dev/sample/codes';
import { goOffline, goOnline, lose } from '@/test/rig/mishaps';
import { useRig } from '@/test/rig/useRig';

const rig = useRig();
const { gold } = CUSTOMERS;

test('enrolling again after a lost reply gives the one customer, whom the till then knows offline', async () => {
  const till = await rig.addTill();
  const contact = { name: 'New Sample', email: null, phone: null };
  lose(till, 'replies', /^\/cards/);
  await expect(till.cards.enroll(contact)).rejects.toThrow('serverUnreachable');
  await goOnline(till);
  const card = await till.cards.enroll(contact);

  expect(await rig.server.query(`select customer_id from customer_details where name = 'New Sample'`)).toEqual([
    { customer_id: card.customer.id },
  ]);
  expect((await till.cards.enroll(contact)).customer.id).not.toBe(card.customer.id);
  await goOffline(till);
  expect(await till.lookups.customer(card.customer.cardCode)).toEqual(card);
});

test("a cashier replaces a card only with a supervisor's PIN", async () => {
  const till = await rig.addTill();
  const declined = till.cards.replace(gold);
  till.operators.approval.getState().request.answer(null);
  await expect(declined).rejects.toThrow('supervisorNeeded');
  expect(await till.lookups.customer(gold.cardCode)).not.toBeNull();

  const approved = till.cards.replace(gold);
  await till.operators.approve(LOGINS.supervisor.employeeId, LOGINS.supervisor.pin);
  expect((await approved).customer.pointsBalance).toBe(gold.points);
  expect(await till.lookups.customer(gold.cardCode)).toBeNull();
});

test("a coupon leaves the customer's card once it is used, also offline", async () => {
  const till = await rig.addTill();
  await goOffline(till);
  expect(await till.cards.coupons(gold.id)).toMatchObject([{ coupon: { code: COUPONS.singleUse } }]);
  await till.addCoupon(COUPONS.singleUse);
  await till.sellGoods('Car wash');
  expect(await till.cards.coupons(gold.id)).toEqual([]);
});
