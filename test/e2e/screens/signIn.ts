import { expect, type Page } from '@playwright/test';
import { LOGINS } from '../../../dev/logins';
import { controls } from './controls';

type Who = keyof typeof LOGINS | { employeeId?: string; password?: string; displayName?: string; pin?: string };
const loginOf = (who: Who) => (typeof who === 'string' ? LOGINS[who] : who);

/** Sign-in, binding, the PIN pad and Shift open. `who` is a role of the sample station, or someone's own details. */
export function signInScreens(page: Page) {
  const { button } = controls(page);

  async function typePin(prompt, who: Who) {
    const { displayName, pin } = loginOf(who);
    await expect(prompt).toBeVisible();
    await page.getByRole('radio', { name: displayName }).click();
    await page.keyboard.type(pin);
    await expect(prompt).toBeHidden();
  }

  const screens = {
    async signIn(who: Who) {
      await page.getByRole('textbox', { name: 'Employee ID' }).fill(loginOf(who).employeeId);
      await page.getByRole('textbox', { name: 'Password' }).fill(loginOf(who).password);
      await button('Sign in').click();
    },
    async bind(tillName = 'Till 1') {
      await page.getByRole('textbox', { name: 'Till name' }).fill(tillName);
      await button('Bind device').click();
    },
    unlock: (who: Who = 'cashier') => typePin(page.getByRole('heading', { name: 'Enter your PIN' }), who),
    /** Answers the prompt for a supervisor's PIN. */
    approve: (who: Who = 'supervisor') => typePin(page.getByRole('dialog', { name: /Supervisor.s PIN/ }), who),
    async openShift(float = '100') {
      await expect(page.getByRole('heading', { name: 'Open a shift' })).toBeVisible();
      await page.keyboard.type(float);
      await button('Open shift').click();
      await expect(page.getByRole('tab', { name: 'Sell' })).toBeVisible();
    },
    lock: () => button('Lock or switch operator').click(),
    async switchTo(who: Who) {
      await screens.lock();
      await screens.unlock(who);
    },
    openTab: (name: 'Sell' | 'Sales' | 'Sync' | 'Settings') => page.getByRole('tab', { name }).click(),
  };
  return screens;
}
