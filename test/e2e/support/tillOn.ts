import { expect, type Page } from '@playwright/test';
import { sellTab } from '../screens/sell';
import { signInScreens } from '../screens/signIn';
import { checkScreen } from './checkScreen';

/** Runs in the page. */
function reportConnection(online: boolean) {
  Object.defineProperty(navigator, 'onLine', { configurable: true, get: () => online });
  navigator.connection.dispatchEvent(new Event('change'));
}

/** What a cashier can do at a page that shows the till. The steps of other screens are in ../screens, and take `till.page`. */
export function tillOn(page: Page) {
  const screens = signInScreens(page);
  const isApi = ({ pathname }: URL) => !/^\/($|_expo\/|assets\/)|\.\w+$/.test(pathname);
  return {
    page,
    ...screens,
    ...sellTab(page),
    checkScreen: (name: string, reopen?: () => Promise<unknown>) => checkScreen(page, name, reopen),

    /** From a fresh install to the Sell tab. */
    async setUp({ name = 'Till 1', as = 'cashier', float = '100' } = {}) {
      await page.goto('/');
      await screens.signIn('admin');
      await screens.bind(name);
      await screens.unlock(as);
      await screens.openShift(float);
      await expect(page.getByTestId('status-strip')).toContainText('Synced');
    },
    async restart(as = 'cashier') {
      await page.reload();
      await screens.unlock(as);
    },
    /** The server cannot be reached, and the pumps can. */
    async cutInternet() {
      await page.context().route(isApi, route => route.abort('internetdisconnected'));
      await page.evaluate(reportConnection, false);
    },
    async restoreInternet() {
      await page.context().unroute(isApi);
      await page.evaluate(reportConnection, true);
    },
    /** This also stalls the link to the bridge, whose frames arrive once it is turned off. */
    airplaneMode: (on: boolean) => page.context().setOffline(on),
  };
}
export type BrowserTill = ReturnType<typeof tillOn>;
