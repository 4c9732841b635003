import { test } from '../fixtures';
import { tillOn } from './tillOn';
import { watchPages } from './watchPages';

/** A till in a browser process of its own. Each call in one test opens the same profile on disk. */
export async function killableTill(playwright, problems: string[]) {
  const context = await playwright.chromium.launchPersistentContext(test.info().outputPath('profile'));
  watchPages(context, problems);
  return {
    ...tillOn(await context.newPage()),
    close: () => context.close(),
    async kill() {
      const browser = await context.browser().newBrowserCDPSession();
      const { processInfo } = await browser.send('SystemInfo.getProcessInfo');
      const closed = context.waitForEvent('close');
      // Playwright starts a browser as the leader of its own process group, so this takes its renderers too.
      process.kill(-processInfo.find(({ type }) => type === 'browser').id, 'SIGKILL');
      await closed;
    },
  };
}
