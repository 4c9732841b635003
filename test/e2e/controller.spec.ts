import { randomUUID } from 'node:crypto';
import { expect, test } from './fixtures';
import { controllerSettings } from './screens/controller';

test('forecourt: a wrong key is refused', async ({ freshTill: till, page, server, forecourt, pumps }) => {
  const settings = controllerSettings(page);
  await server.query('UPDATE station SET controller_key = $1', randomUUID());
  await till.setUp({ as: 'supervisor' });
  await expect(till.pump(2)).toHaveAccessibleName(/Controller unreachable/);
  await till.sellGoods('Coffee');

  await settings.open('Controller');
  await expect(settings.status).toContainText('Station key refused');
  await settings.enter({ ...forecourt, key: randomUUID() });
  await settings.save();
  await expect(page.getByText('The bridge refused this station key, so nothing was saved.')).toBeVisible();
  await till.checkScreen('controller-wrong-key');

  await settings.enter(forecourt);
  await settings.save();
  await expect(settings.status).toContainText('8 of 8 pumps online');
  await expect.poll(() => server.query('SELECT controller_key FROM station')).toEqual([{ controller_key: forecourt.key }]);
  await till.openTab('Sell');
  await till.fillUp({ pump: 2 });
  await pumps.pump(2).whenArmed();
});

test.describe(() => {
  test.use({ pumpCount: 32 });

  test('forecourt: a supervisor finds the bridge, maps 32 pumps and reads their meters', async ({
    freshTill: till,
    page,
    server,
    forecourt,
    pumps,
  }) => {
    const settings = controllerSettings(page);
    for (const pump of pumps.all) pump.nozzles[2].grade = 'AGO';
    await server.query('UPDATE station SET controller_host = NULL, controller_key = NULL');
    await server.query('DELETE FROM nozzle');
    await till.setUp({ as: 'supervisor' });

    await settings.open('Pump set-up');
    await settings.button('Add a pump').click();
    await settings.choose('Nozzle 1', 'Diesel');
    await settings.button('Done').click();
    await settings.button('Add a pump').click();
    await expect(settings.pump(2)).toContainText('Diesel');

    await settings.open('Controller');
    await page.getByRole('dialog', { name: 'Discard your changes?' }).getByRole('button', { name: 'Discard' }).click();
    await settings.field('Address').fill('ws://127.0.0.1');
    await settings.save();
    await expect(page.getByText('Enter an address such as')).toBeVisible();
    await settings.button('Search the network').click();
    await settings.button(/Use this bridge/).click();
    await settings.field('Station key').fill(forecourt.key);
    await settings.button('Test connection').click();
    await expect(page.getByText('The connection works: 32 of 32 pumps online.')).toBeVisible();
    await till.checkScreen('controller');
    await settings.save();
    await expect(settings.status).toContainText('Connected');

    await settings.open('Pump set-up');
    await expect(settings.pump(32)).toContainText(/Unleaded 95.*Super 98.*Not on sale/);
    await settings.choose('AGO', 'Diesel');
    await settings.save();
    await expect.poll(() => server.query('SELECT 1 FROM nozzle')).toHaveLength(96);

    pumps.pump(2).startUnauthorized(1);
    await expect(settings.pump(2)).toContainText('In use');
    await settings.pump(2).click();
    await expect(settings.button(/^Nozzle 1: /)).toBeDisabled();
    await settings.choose('Nozzle 2', 'Not on sale');
    await till.checkScreen('nozzles-pump');
    await settings.button('Done').click();
    await till.checkScreen('nozzles');
    await settings.save();
    await expect.poll(() => server.query('SELECT 1 FROM nozzle')).toHaveLength(95);

    await settings.open('Meter totals');
    await expect(page.getByRole('group', { name: 'Pump 1', exact: true })).toContainText('14,814.72');
    await expect(page.getByRole('group', { name: 'Pump 2', exact: true })).toContainText('Not read');
    await till.checkScreen('meters');

    forecourt.link.cut();
    await expect(page.getByRole('alert').filter({ hasText: 'Controller unreachable' })).toBeVisible();
    forecourt.link.restore();
    await expect(settings.button('Read again')).toBeVisible();
  });
});
