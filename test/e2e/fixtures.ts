/* eslint no-empty-pattern: "off" -- Playwright reads what a fixture needs from its first parameter's pattern. */
import { test as base, expect, type BrowserContext, type BrowserContextOptions } from '@playwright/test';
import { openMailbox, type Mailbox } from '../doubles/mailbox';
import { createTemplate, startStation } from '../rig/startStation';
import { tillOn, type BrowserTill } from './support/tillOn';
import { watchPages } from './support/watchPages';
import { WEB_DIR } from './support/webBuild';

export { expect };

type Station = Awaited<ReturnType<typeof startStation>>;

interface Fixtures {
  /** Option: false starts from a migrated, empty database. */
  sample: boolean;
  /** Option: how many pumps the sample station has. */
  pumpCount: number | undefined;
  /** Page errors and requests that left loopback. Any that are still here at the end fail the test. */
  problems: string[];
  mailbox: Mailbox;
  station: Station;
  server: Station['server'];
  forecourt: Station['forecourt'];
  pumps: Station['forecourt']['pumps'];
  /** The till on `page`, which has not been opened yet. */
  freshTill: BrowserTill;
  /** The same till, bound, with the cashier's shift open on a float of 100.00, on the Sell tab. */
  till: BrowserTill;
  /** A fresh till in a browser of its own. */
  anotherTill(options?: BrowserContextOptions): Promise<BrowserTill>;
}

export const test = base.extend<Fixtures, { template: string }>({
  sample: [true, { option: true }],
  pumpCount: [undefined, { option: true }],

  template: [
    async ({}, use) => {
      const template = await createTemplate();
      await use(template.name);
      await template.drop();
    },
    { scope: 'worker' },
  ],
  async mailbox({}, use) {
    const mailbox = await openMailbox();
    await use(mailbox);
    await mailbox.close();
  },
  async station({ template, sample, pumpCount, mailbox }, use) {
    const station = await startStation({ template, sample, pumpCount, env: { WEB_DIR, ...mailbox.env } });
    await use(station);
    await station.close();
  },
  server: ({ station }, use) => use(station.server),
  forecourt: ({ station }, use) => use(station.forecourt),
  pumps: ({ forecourt }, use) => use(forecourt.pumps),
  baseURL: ({ server }, use) => use(server.url),

  async problems({}, use) {
    const problems: string[] = [];
    await use(problems);
    expect(problems).toEqual([]);
  },
  async context({ context, problems }, use) {
    watchPages(context, problems);
    await use(context);
  },

  freshTill: ({ page }, use) => use(tillOn(page)),
  async till({ freshTill }, use) {
    await freshTill.setUp();
    await use(freshTill);
  },
  async anotherTill({ browser, problems }, use) {
    const contexts: BrowserContext[] = [];
    await use(async options => {
      const context = await browser.newContext(options);
      contexts.push(context);
      watchPages(context, problems);
      return tillOn(await context.newPage());
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
