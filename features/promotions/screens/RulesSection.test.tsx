import { LOGINS } from '@/dev/logins';
import { fill, see, tap, usePhone } from '@/test/screens/usePhone';

const phone = usePhone();

test('ten typed for ten cents a litre is questioned before it is saved, and Back then leads to the list', async () => {
  const till = await phone.open({ as: 'admin' });
  till.session.stepDown();
  await tap('Settings', 'tab');
  await tap('Discount rules');
  await fill('Password', LOGINS.admin.password);
  await tap('Continue');

  await tap('Add a rule');
  await fill('Off each litre', '10');
  await see('The customer would pay nothing. Check the discount.');
  await tap('Save');
  await see(/would go from €70\.36 to €0\.00/);
  await tap('Correct it');
  await fill('Off each litre', '0,12');
  await tap('Save');
  await see('In force');

  await tap('Back');
  await see('0.120 off a litre');
  expect(await phone.query('select value from discount_rule where tier is null')).toEqual([{ value: 120 }]);
});
