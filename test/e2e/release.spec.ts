import { appendFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from './fixtures';
import { controllerSettings } from './screens/controller';
import { managementScreens } from './screens/management';
import { office } from './screens/office';
import { syncTab } from './screens/sync';
import { test } from './support/release';

test.use({ serviceWorkers: 'allow' });

const untilKeptOffline = page => page.waitForFunction(() => navigator.serviceWorker.controller !== null);

test.describe(() => {
  test.use({ sample: false });

  test('release: from an empty database to a first sale', async ({ release, freshTill: till, page, forecourt, pumps, server }) => {
    const owner = { employeeId: 'owner', password: 'the password of the owner' };
    const { press, fill, choosePin } = office(page);
    const controller = controllerSettings(page);
    release.createAdmin(owner);
    await page.goto('/');
    await till.signIn(owner);
    await fill({ 'Station name': 'Hill Road', Currency: 'EUR', 'Tax rate': '19' });
    await till.bind();
    await choosePin('4821');
    await fill({ Address: '2 Hill Road', 'Tax number': 'DE000000000' });
    await press('Save');
    await managementScreens(till).addGrade({ name: 'Diesel', label: 'Diesel', price: '1.659' });
    await press('Next');
    await controller.enter(forecourt);
    await controller.save();
    await expect(controller.pump(1)).toContainText('Diesel');
    await controller.save();
    await expect(page.getByRole('button', { name: 'Add employee' })).toBeVisible();
    await press('Back');

    await till.openShift();
    await till.prepay({ pump: 2, grade: 'Diesel', amount: '20.00' });
    await pumps.pump(2).deliver();
    await expect.poll(() => server.query('select total, fuel_volume from sale')).toEqual([{ total: 2000, fuel_volume: 1206 }]);
  });
});

test('release: the till restarts with the server down, and sells', async ({ release, till, page, pumps, server }) => {
  await untilKeptOffline(page);
  const devtools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devtools.send('Page.getInstallabilityErrors');
  // A test's browser context counts as a private window.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  await release.stop();
  await devtools.send('Network.clearBrowserCache');

  await till.restart();
  const kept = await page.evaluate(async () => (await (await caches.open((await caches.keys())[0])).keys()).map(({ url }) => url).join());
  expect(kept).toMatch(/zxing_reader.*\.wasm/);
  expect(await page.evaluate(() => [...document.fonts].filter(({ status }) => status === 'loaded').map(({ family }) => family))).toContain(
    'Inter_400Regular'
  );
  await till.sellGoods('Coffee');
  await till.prepay({ pump: 2, amount: '20.00' });
  await pumps.pump(2).deliver();
  await expect(till.pump(2)).toHaveAccessibleName(/paid/);

  await release.start();
  await till.openTab('Sync');
  await syncTab(page).syncNow();
  await expect.poll(() => server.query('select total from sale order by total')).toEqual([{ total: 250 }, { total: 2000 }]);
});

test('release: a new version waits through a sale, and is taken once the till has been closed', async ({ release, till, page }) => {
  const isWaiting = () => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting !== null);
  await untilKeptOffline(page);
  await till.addGoods('Coffee');
  const started = await page.evaluate(() => performance.timeOrigin);
  await appendFile(join(release.directory, 'dist/web/sw.js'), '\n// A newer version.');
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect.poll(isWaiting).toBe(true);

  await till.payCash();
  expect(await page.evaluate(() => performance.timeOrigin)).toBe(started);
  await page.goto('about:blank');
  const newest = page.context().serviceWorkers().at(-1);
  await expect.poll(() => newest.evaluate(() => self.registration.waiting === null)).toBe(true);
  await page.goto('/');
  await till.unlock();
  expect(await isWaiting()).toBe(false);
});
