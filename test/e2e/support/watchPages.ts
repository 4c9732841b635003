import type { BrowserContext } from '@playwright/test';

const leavesLoopback = (url: string) => /^(http|ws)s?:/.test(url) && !['127.0.0.1', 'localhost', '[::1]'].includes(new URL(url).hostname);

/** Adds to `problems` each uncaught error in the context's pages, and each request that is not for this machine. */
export function watchPages(context: BrowserContext, problems: string[]) {
  const check = (target: { url(): string }) => leavesLoopback(target.url()) && problems.push(`A request left loopback: ${target.url()}`);
  context.on('weberror', error => problems.push(`Page error: ${error.error().stack || error.error().message}`));
  context.on('request', check);
  context.on('page', page => page.on('websocket', check));
}
