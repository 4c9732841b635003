import { expect, test } from './fixtures';
import { expectSales } from './support/expectSales';

test(
  'a till switched to German sells with a decimal comma, and is still German after a restart',
  { tag: '@phone' },
  async ({ till, pumps, server }) => {
    const { page } = till;
    await till.openTab('Settings');
    await till.tap('Display and lock', 'Language: Same as the device');
    await page.getByText('Deutsch').click();
    await expect(page.locator('html')).toHaveAttribute('lang', 'de');

    await page.getByRole('tab', { name: 'Kasse' }).click();
    await expect(till.pump(2)).toHaveAccessibleName(/^Säule 2, Frei/);
    await till.pump(2).click();
    await page.getByRole('radio', { name: /^95/ }).click();
    await page.getByRole('radio', { name: 'Betrag' }).click();
    await expect(page.getByRole('button', { name: 'Dezimalzeichen' })).toHaveText(',');
    await till.tap('2', '0', 'Dezimalzeichen', '5', '20,50 € kassieren');
    await expect(page.getByRole('dialog', { name: 'Zahlung' })).toBeVisible();
    await page.keyboard.type('50,70');
    await expect(page.getByText('Rückgeld 30,20 €')).toBeVisible();
    await page.getByTestId('confirm-payment').click();
    await expect(till.receipt).toContainText(/Vorkassebeleg[^]*Rückgeld\s*30,20/);
    await till.tap('Nächster Verkauf');

    await pumps.pump(2).whenArmed();
    pumps.pump(2).progress('5.00');
    await expect(till.pump(2)).toHaveAccessibleName('Säule 2, Tankt, 9,00, 5,00 L · Vorkasse 20,50');
    pumps.pump(2).finish();
    await expectSales(server, { settlement: 'paid', total: 2050, cash: 2050 });

    await page.reload();
    await expect(page.getByRole('heading', { name: 'PIN eingeben' })).toBeVisible();
  }
);

test.describe(() => {
  test.use({ locale: 'fr-FR' });

  test("a new till speaks its device's language", async ({ freshTill: { page } }) => {
    await page.goto('/');
    await expect(page.getByRole('button', { name: 'Se connecter' })).toBeVisible();
    await expect(page.locator('html')).toHaveAttribute('lang', 'fr');
  });
});
