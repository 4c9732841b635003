import { expect, test } from './fixtures';
import { expectSales } from './support/expectSales';

test('acceptance 5: a prepay of 20.00 on pump 2 is authorized, fuels and completes', async ({ till, pumps, server }) => {
  expect(await till.prepay({ pump: 2, amount: '20.00' })).toMatch(/Prepaid\s+€20\.00/);
  await expect(till.pump(2)).toContainText('Authorized');
  await expect(till.payButton).toBeDisabled();

  await pumps.pump(2).whenArmed();
  pumps.pump(2).progress('5.00');
  await expect(till.pump(2)).toHaveAccessibleName('Pump 2, Fueling, 9.00, 5.00 L · prepaid 20.00');
  pumps.pump(2).finish();
  await expect(till.pump(2)).toHaveAccessibleName('Pump 2, Done · paid, 20.00, 11.12 L at 1.799');
  await expectSales(server, { settlement: 'paid', total: 2000, cash: 2000, fuel_volume: 1112, nozzle_id: '2-1' });
});

test('acceptance 6: a fill-up of 31.50 L at 1.650 is 51.98 on screen, on the receipt and on the server', async ({
  freshTill: till,
  pumps,
  server,
}) => {
  await server.query(`update price set price = 1650 where product_id = 'diesel'`);
  await till.setUp();
  await till.fillUp({ pump: 3, grade: 'Diesel' });
  await pumps.pump(3).deliver('31.50');

  await till.openFill(3);
  await expect(till.cart).toContainText(/Diesel · pump 3\s*51\.98\s*31\.50 L × 1\.650/);
  expect(await till.payCash()).toMatch(/31\.50 L × 1\.650[^]*Total\s+€51\.98/);
  await expectSales(server, { total: 5198, fuel_volume: 3150 });
});

test('acceptance 10: a pump that is silent for 120 s shows an error until a supervisor releases it', async ({ freshTill: till, pumps }) => {
  await till.page.clock.install();
  await till.setUp();
  await till.fillUp({ pump: 4 });
  await pumps.pump(4).whenArmed();

  await till.page.clock.fastForward(60_000);
  await expect(till.pump(4)).toHaveAccessibleName(/Authorized, Fill up, (1:00|0:\d\d)/);
  await till.page.clock.fastForward(60_000);
  await expect(till.pump(4)).toHaveAccessibleName(/Error, No response for 2 min/);
  await expect.poll(() => pumps.pump(4).state).toBe('idle');

  await till.atPump(4, 'Release pump');
  await till.approve();
  await expect(till.pump(4)).toHaveAccessibleName('Pump 4, Idle');
});

test('a prepay that stops early goes back the way it came, or stays unclaimed', async ({ till, pumps, server }) => {
  await till.prepay({ pump: 1, amount: '50' });
  await pumps.pump(1).deliver('19.20');
  await expect(till.pump(1)).toHaveAccessibleName('Pump 1, Done · refund, −15.46, Paid 50.00, took 34.54');
  expect(await till.giveRefund(1)).toMatch(/Refunded\s+€15\.46/);

  await till.addFuel({ pump: 2, litres: '20' });
  await till.pay();
  await till.payment.card();
  await till.nextSale();
  await pumps.pump(2).deliver('10.00');
  await expect(till.pump(2)).toContainText('−17.99');
  await till.atPump(2, 'Card refunded');
  await expect(till.page.getByText('Fill this in')).toBeVisible();
  await till.checkScreen('refund');
  await till.fill('Approval code', 'R77');
  await till.tap('Card refunded');
  await till.nextSale();

  await till.prepay({ pump: 3, amount: '10' });
  await till.atPump(3, 'Cancel fuel');
  await till.tap('Unclaimed');
  await till.checkScreen('leave-unclaimed');
  await till.tap('Leave unclaimed');
  expect(await till.nextSale()).toMatch(/Left unclaimed\s+€10\.00/);
  expect(pumps.pump(3).state).toBe('idle');
  await expectSales(server, { cash: 3454 }, { card: 1799 }, { total: 0, settlement: 'refundUnclaimed' });
});

test('a lifted nozzle is authorized in two taps, and the goods at the counter stay in the cart', async ({ till, pumps, server }) => {
  await till.addGoods('Coffee');
  pumps.pump(5).lift(2);
  await expect(till.pump(5)).toContainText('Nozzle lifted');
  await till.pump(5).click();
  await till.checkScreen('fill-up');
  await till.tap('Authorize');
  await pumps.pump(5).deliver('10.00');
  await expect(till.payButton).toHaveText('Pay €2.50');

  await till.openFill(5);
  await expect(till.payButton).toHaveText('Pay €19.29');
  await till.tap('Add to this fill');
  await expect(till.payButton).toHaveText('Pay €21.79');
  await till.payCash();
  await expectSales(server, { total: 2179, fuel_product_id: 'super-98' });
});

for (const pumpCount of [2, 32]) {
  test.describe(() => {
    test.use({ pumpCount });

    test(`all of ${pumpCount} pumps are in view and large enough to tap @both`, async ({ till, pumps }) => {
      await till.prepay({ pump: 1, amount: '200' });
      await till.fillUp({ pump: pumpCount });
      await pumps.pump(pumpCount).deliver('40.00');
      pumps.pump(1).progress('61.50');
      await expect(till.pump(1)).toContainText('110.64');

      for (const { pumpNo } of pumps.all) {
        await expect(till.pump(pumpNo)).toBeInViewport({ ratio: 0.99 });
        const { width, height } = await till.pump(pumpNo).boundingBox();
        expect(Math.min(width, height)).toBeGreaterThanOrEqual(48);
      }
      await till.checkScreen(`pumps-${pumpCount}`);
      await till.openFill(pumpCount);
      await expect(till.payButton).toHaveText('Pay €71.96');
    });
  });
}
