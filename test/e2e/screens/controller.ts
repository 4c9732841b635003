import type { Page } from '@playwright/test';
import { controls } from './controls';

/** The Controller, Pump set-up, and Meter totals sections, in Settings or in the first-run guide. */
export function controllerSettings(page: Page) {
  const { button, field } = controls(page);

  return {
    button,
    field,
    status: page.getByTestId('link-status'),
    pump: (pumpNo: number) => button(new RegExp(`^Pump ${pumpNo} .*Nozzle`)),
    save: () => button('Save').click(),

    async open(section: 'Controller' | 'Pump set-up' | 'Meter totals') {
      await page.getByRole('tab', { name: 'Settings' }).click();
      await button(section).click();
    },
    async enter({ port, key }: { port: number; key: string }) {
      await field('Address').fill('127.0.0.1');
      await field('Port').fill(String(port));
      await field('Station key').fill(key);
    },
    /** Chooses the fuel for one of the controller's grades, or for a nozzle of the pump that is open. */
    async choose(label: string, fuel: string) {
      await button(new RegExp(`^${label}: `)).click();
      await page.getByRole('dialog', { name: label }).getByRole('button', { name: fuel, exact: true }).click();
    },
  };
}
