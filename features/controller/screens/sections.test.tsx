import { GRADES } from '@/dev/sample/codes';
import { fill, see, tap, usePhone } from '@/test/screens/usePhone';

const phone = usePhone();

test('a supervisor remaps a nozzle on a phone', async () => {
  const till = await phone.open({ as: 'supervisor' });
  await tap('Settings', 'tab');
  for (const button of ['Pump set-up', 'Pump 2', /^Nozzle 1: /, 'Diesel', 'Done', 'Save']) await tap(button);
  await see('Saved');
  expect(till.stationCache.store.getState().nozzles).toContainEqual({ id: '2-1', pumpNo: 2, nozzleNo: 1, productId: GRADES.diesel.id });
});

test('a mistyped address is not saved', async () => {
  const till = await phone.open({ as: 'supervisor' });
  await tap('Settings', 'tab');
  await tap('Controller');
  await fill('Address', '127.0.1');
  await tap('Save');
  await see('Enter an address such as 192.168.1.20');
  expect(till.stationCache.requireStation().controllerHost).not.toBe('127.0.1');
});
