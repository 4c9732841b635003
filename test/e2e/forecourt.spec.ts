import { expect, test } from './fixtures';
import { expectSales } from './support/expectSales';
import { killableTill } from './support/killableTill';

test('forecourt: two tills race for one pump, one wins, and the other takes over its unpaid fill', async ({
  till,
  anotherTill,
  forecourt,
  pumps,
  server,
}) => {
  const second = await anotherTill();
  await second.setUp({ name: 'Till 2' });
  const tills = [till, second];
  pumps.pump(1).lift(1);
  for (const each of tills) {
    await expect(each.pump(1)).toContainText('Nozzle lifted');
    await each.pump(1).click();
  }

  // Neither till hears of the other before both have asked.
  forecourt.link.stall();
  await Promise.all(tills.map(each => each.tap('Authorize').then(() => expect(each.pump(1)).toContainText('Authorized'))));
  forecourt.link.restore();
  const refusals = () => Promise.all(tills.map(each => each.page.getByText('Pump 1 is in use').count()));
  await expect.poll(refusals).toContain(1);
  const [loser, winner] = (await refusals())[0] ? tills : tills.toReversed();
  await expect(winner.pumpSheet(1)).toBeHidden();
  await loser.tap('Close');
  await expect(loser.pump(1)).toContainText(/In use at Till \d/);

  await pumps.pump(1).deliver('20.00');
  await loser.atPump(1, 'Take over');
  await loser.payCash();
  await expect(winner.pump(1)).toHaveAccessibleName('Pump 1, Idle');
  await expectSales(server, { fuel_volume: 2000 });
});

test('forecourt: the browser is killed at 12 L, and after a restart there is one sale of 31.50 L', async ({
  playwright,
  problems,
  pumps,
  server,
}) => {
  const before = await killableTill(playwright, problems);
  await before.setUp();
  await before.fillUp({ pump: 2 });
  pumps.pump(2).progress('12.00');
  await expect(before.pump(2)).toContainText('12.00 L');
  await before.kill();
  pumps.pump(2).finish('31.50');

  const till = await killableTill(playwright, problems);
  await till.page.goto('/');
  await till.unlock();
  await till.openFill(2);
  await till.payCash();
  await expectSales(server, { fuel_volume: 3150, total: 5667 });
  await till.close();
});

test('forecourt: the bridge is killed at 12 L, goods still sell, and there is one sale of 31.50 L', async ({
  till,
  forecourt,
  pumps,
  server,
}) => {
  await till.fillUp({ pump: 2 });
  pumps.pump(2).progress('12.00');
  await expect(till.pump(2)).toContainText('12.00 L');
  await forecourt.killBridge();
  await expect(till.pump(1)).toContainText('Controller unreachable');
  pumps.pump(2).finish('31.50');
  await till.sellGoods('Coffee');

  await forecourt.restartBridge();
  await till.openFill(2);
  await till.payCash();
  await expectSales(server, { total: 250 }, { fuel_volume: 3150, total: 5667 });
});

test('forecourt: a finished that arrives twice makes one sale', async ({ freshTill: till, forecourt, pumps, server }) => {
  let finished = 0;
  till.page.on('websocket', socket =>
    socket.on('framereceived', ({ payload }) => (finished += Number(/event\W+finished/.test(String(payload)))))
  );
  await till.setUp();
  await till.fillUp({ pump: 2 });
  pumps.pump(2).finish('31.50');
  await expect(till.pump(2)).toContainText('to pay');

  forecourt.link.cut();
  forecourt.link.restore();
  await expect.poll(() => finished).toBe(2);
  await till.openFill(2);
  await till.payCash();
  await expect(till.pump(2)).toHaveAccessibleName('Pump 2, Done · paid, 56.67, 31.50 L at 1.799');
  await expectSales(server, { fuel_volume: 3150 });
});

test('forecourt: a finished that arrives after release goes to review and touches no sale', async ({
  freshTill: till,
  forecourt,
  pumps,
  server,
}) => {
  await till.page.clock.install();
  await till.setUp({ as: 'supervisor' });
  await till.fillUp({ pump: 2 });
  forecourt.link.cut();
  pumps.pump(2).finish('31.50');
  await till.page.clock.fastForward(120_000);
  await till.atPump(2, 'Release pump');
  await till.fill('Litres on the pump', '30');
  await till.checkScreen('reading');
  await till.tap('Release pump');
  await till.payCash();

  forecourt.link.restore();
  await till.page.clock.fastForward(10_000);
  await expect(till.statusStrip).toContainText('1 to review');
  await till.fillUp({ pump: 2 });
  pumps.pump(2).finish('5.00');
  await till.openFill(2);
  await till.payCash();

  await till.tap('1 to review');
  await expect(till.page.getByRole('dialog')).toContainText(/31\.50 L.*closed on 30\.00 L/);
  await till.checkScreen('review');
  await till.tap('Close with a note');
  await till.fill('Note', 'The display was misread');
  await till.checkScreen('review-note');
  await till.tap('Close item');
  await expect(till.page.getByText('Nothing to review')).toBeVisible();
  await expectSales(server, { fuel_volume: 3000 }, { fuel_volume: 500 });
});

test('forecourt: an authorization held up by a stalled link never arms the pump', async ({ till, forecourt, pumps, server }) => {
  let armed = false;
  void pumps
    .pump(2)
    .whenArmed()
    .then(() => (armed = true));
  await till.addFuel({ pump: 2, amount: '20' });
  await till.pay();
  forecourt.link.stall();
  await till.payment.cash();
  await expect(till.receipt).toContainText('Prepaid');
  await expect(till.statusStrip).toContainText('Controller unreachable');

  forecourt.link.restore();
  await expect(till.pump(2)).toContainText('Not started');
  await till.tap('Move or cancel', 'Cancel fuel', 'Cash given');
  await expectSales(server, { total: 0, cash: 0 });
  expect(armed).toBe(false);
});

test('forecourt: a prepay moves to another pump', async ({ till, pumps, server }) => {
  await till.prepay({ pump: 2, grade: 'Diesel', amount: '20' });
  await till.atPump(2, 'Move');
  await till.checkScreen('move');
  await till.tap('Pump 6');
  await pumps.pump(6).deliver();
  expect(pumps.pump(2).state).toBe('idle');
  await expect(till.pump(2)).toHaveAccessibleName('Pump 2, Idle');
  await expectSales(server, { total: 2000, nozzle_id: '6-3' });
});

test('forecourt: of two stacked fills one is a drive-off, and one is parked and paid later', async ({ till, pumps, server }) => {
  await till.fillUp({ pump: 3 });
  pumps.pump(3).finish('40.00');
  await expect(till.pump(3)).toContainText('to pay');
  pumps.pump(3).lift(3);
  await expect(till.pump(3)).toHaveAccessibleName(/Nozzle lifted/);
  await till.atPump(3, 'Authorize Diesel');
  await pumps.pump(3).deliver('10.00');
  await expect(till.pump(3)).toHaveAccessibleName(/to pay.*1 more fill waiting/);

  await till.pump(3).click();
  await expect(till.pumpSheet(3).getByRole('button', { name: 'New sale' })).toBeDisabled();
  await till.checkScreen('stacked-fills');
  await till.page.getByTestId('fill').filter({ hasText: '10.00 L' }).getByRole('button', { name: 'Park' }).click();
  await till.openFill(3);
  await till.tap('More for pump 3', 'Drive-off');
  await till.fill('Plate', 'ab-12 cd');
  await till.fill('Note', 'Grey van');
  await till.checkScreen('drive-off');
  await till.tap('Write off');
  await till.approve();
  expect(await till.nextSale()).toMatch(/Written off\s+€71\.96[^]*AB-12 CD/);

  await till.tap('1 to review', 'Ring up');
  await till.payCash();
  await expectSales(server, { write_off_kind: 'driveOff', written_off: 7196, fuel_volume: 4000 }, { cash: 1759, fuel_volume: 1000 });
});

test('forecourt: fuel sells with the internet down', async ({ till, pumps, server }) => {
  await expect(till.statusStrip).toContainText('Pumps connected');
  await till.cutInternet();
  await till.prepay({ pump: 1, amount: '20' });
  await pumps.pump(1).deliver();
  await expect(till.pump(1)).toContainText('Done · paid');
  await expect(till.statusStrip).toContainText(/Offline · data from .* waiting/);
  await till.checkScreen('offline');
  await expectSales(server);

  await till.restoreInternet();
  await expectSales(server, { total: 2000, fuel_volume: 1112 });
});

test('forecourt: a supervisor types in a fuel sale while the controller is dead', async ({ till, forecourt, server }) => {
  await forecourt.killBridge();
  await expect(till.pump(1)).toContainText('Controller unreachable');
  await till.atPump(1, 'Type in a fuel sale');
  await till.page.getByRole('radio', { name: 'Diesel' }).click();
  await till.fill('Litres on the pump', '1e3');
  await till.tap('Ring up');
  await expect(till.page.getByText('Enter a number such as')).toBeVisible();
  await till.checkScreen('typed-sale');
  await till.fill('Litres on the pump', '20,00');
  await till.tap('Ring up');
  await till.approve();
  await till.tap('More for pump 1', 'Pump test', 'Write off');
  await till.approve();
  await expectSales(server, { write_off_kind: 'pumpTest', written_off: 3518, fuel_volume: 2000 });
});

test('forecourt: a fill cut off by a dead bridge is closed on a reading, and counts once when the bridge is back', async ({
  till,
  forecourt,
  pumps,
  server,
}) => {
  await till.fillUp({ pump: 2 });
  pumps.pump(2).progress('12.00');
  await expect(till.pump(2)).toContainText('12.00');
  await forecourt.killBridge();
  pumps.pump(2).finish('31.50');
  await till.switchTo('supervisor');
  await till.pump(2).click();
  await till.checkScreen('cut-off');
  await till.tap('Release pump');
  await till.fill('Litres on the pump', '31.50');
  await till.tap('Release pump');
  await till.payCash();

  await forecourt.restartBridge();
  await till.tap('1 to review', 'Close with a note');
  await expect(till.page.getByRole('textbox', { name: 'Litres already in a sale' })).toHaveValue('31.50');
  await till.checkScreen('review-note');
  await expectSales(server, { fuel_volume: 3150 });
});

test("forecourt: a supervisor puts a dead till's prepaid fill on record", async ({ till, anotherTill, pumps }) => {
  const dead = await anotherTill();
  await dead.setUp({ name: 'Till 2' });
  await dead.prepay({ pump: 3, amount: '20.00' });
  await pumps.pump(3).whenArmed();
  await dead.page.close();
  await pumps.pump(3).deliver();

  await expect(till.pump(3)).toHaveAccessibleName(/1 more fill waiting/);
  await till.pump(3).click();
  await till.checkScreen('dead-till');
  await till.tap('Take over');
  await till.approve();
  await till.tap('1 to review');
  await expect(till.page.getByRole('dialog')).toContainText(/20\.00.*was prepaid/);
});

test('forecourt: one pump stops from its sheet, and all stop from another tab and from the lock', async ({ till, pumps }) => {
  const startFill = async (pump: number) => {
    await till.fillUp({ pump });
    pumps.pump(pump).progress('3.00');
  };
  const flowing = () => pumps.all.filter(({ state }) => state === 'flowing').map(({ pumpNo }) => pumpNo);
  for (const pump of [1, 2, 3]) await startFill(pump);
  await till.atPump(1, 'Stop pump');
  await expect.poll(flowing).toEqual([2, 3]);
  await till.openTab('Settings');
  await till.tap('Stop all');
  await expect.poll(flowing).toEqual([]);

  await till.openTab('Sell');
  await startFill(4);
  await till.lock();
  await till.tap('Stop all');
  await expect.poll(flowing).toEqual([]);
  await till.unlock();
  for (const pump of [1, 2, 3, 4]) await expect(till.pump(pump)).toHaveAccessibleName(/to pay, 5\.40/);
});
