import { expect, type Page } from '@playwright/test';
import { LOGINS } from '../../../dev/logins';
import { controls } from './controls';

/** The staff, station and report sections of Settings, and the screens for mailed codes. */
export function office(page: Page) {
  const { button, fill } = controls(page);

  const screens = {
    button,
    press: (name: string | RegExp) => button(name).click(),
    fill,
    /** Opens the first section that needs the password, as the sample administrator. */
    async enter(section: string) {
      await page.getByRole('tab', { name: 'Settings' }).click();
      await screens.press(section);
      await screens.fill({ Password: LOGINS.admin.password });
      await screens.press('Continue');
    },
    async redeem(code: string, password: string) {
      await screens.fill({ 'Code from the mail': code, 'New password': password, 'Repeat the new password': password });
      await screens.press('Set password and sign in');
    },
    async choosePin(pin: string) {
      for (const name of ['Choose a PIN', 'Enter the PIN again']) {
        await expect(page.getByRole('heading', { name })).toBeVisible();
        await page.keyboard.type(pin);
      }
    },
    figure: (name: string) => page.getByRole('group', { name, exact: true }),
    bars: (name: string) => page.getByRole('list', { name }).getByRole('listitem'),
  };
  return screens;
}
