import { useRig } from '@/test/rig/useRig';
import { addAccount, addCustomer } from '@/test/server/builders';

const rig = useRig();

test('an account that pays for everything buys what it does not list, and the server finds no fault', async () => {
  const { id: customerId, cardCode } = await addCustomer(rig.server);
  const account = await addAccount(rig.server, { customerId, balance: 5000, anyProduct: true });
  const till = await rig.addTill();
  await till.attach(cardCode);
  const sale = await till.addGoods('Car wash');
  await till.payment.pay(sale.id, 1000, {
    method: 'account',
    accountId: account.id,
    amount: 1000,
    vehicle: { plate: null, odometer: null },
  });
  await till.sync.syncNow();

  expect(await rig.server.query('select balance from account where id = $1', account.id)).toEqual([{ balance: 4000 }]);
  expect(await rig.server.query('select kind from flag')).toEqual([]);
});
