import type { NodeTill } from './nodeTill';

/** Resolves once the till has noticed. */
export async function goOffline(till: NodeTill) {
  till.internet.set(false);
  await till.sync.syncNow().catch(() => undefined);
}

export function goOnline(till: NodeTill) {
  till.internet.intercept = (_request, send) => send();
  till.internet.set(true);
  return till.sync.syncNow();
}

/** Until `goOnline`, requests for these paths never arrive, or arrive and their replies do not. */
export function lose(till: NodeTill, what: 'requests' | 'replies', paths: RegExp) {
  till.internet.intercept = async (request, send) => {
    if (!paths.test(request.url)) return send();
    if (what === 'replies') await send();
    throw new Error('Lost on the way');
  };
  till.internet.set(true);
}
