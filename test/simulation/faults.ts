const lost = () => Promise.reject(new Error('The connection was reset'));
const onNextRequest =
  mishap =>
  ({ counter, world }) =>
    void counter.mishaps.push(send => mishap(send, world));

async function killBridge(station) {
  station.bridgeDown = true;
  await station.forecourt.killBridge();
}

/** What goes wrong. Each is given `{ world, counter, till, dice }`. */
export const FAULTS = {
  killTillAtWrite: ({ counter, dice }) => void (counter.writesToLive = dice.between(1, 40)),
  killBridge: ({ counter }) => killBridge(counter.station),
  killBridgeAtWrite: ({ counter: { station }, dice }) =>
    station.journal.failAt(dice.between(1, 4), { stored: dice.chance(50), onFault: () => killBridge(station) }),

  loseRequest: onNextRequest(lost),
  loseReply: onNextRequest(send => send().then(lost)),
  repeatRequest: onNextRequest(async send => (await Promise.all([send(), send()]))[1]),
  captivePortal: onNextRequest(async () => ({ status: 200, data: '<html>Welcome</html>' })),

  /** The next push is stored by the server, and the till never hears so. */
  losePushReply: ({ counter }) => void (counter.losePushReply = true),

  cutInternet: ({ till }) => till.internet.set(false),
  cutCable: ({ counter }) => counter.cable.cut(),
  stallCable: ({ counter }) => counter.cable.stall(),
  pumpOffline: ({ counter, dice }) => dice.pick(counter.station.usedPumps).setOnline(false),

  /** The link's signed frames cannot be replayed, so an old event is given straight to the till's listener. */
  repeatPumpEvent({ counter, till, dice }) {
    const isOwn = ({ authorizationId }) => till.disk.db.get('SELECT 1 FROM nozzle_run WHERE id = ?', authorizationId);
    const event = dice.pick(counter.heard.slice(-12).filter(isOwn));
    if (event) till.pumpListener.hear(event);
  },

  expireTokens: ({ world }) => world.server.query(`update token set expires_at = now() - interval '1 day'`),
  jumpClock: ({ till, dice }) => till.clock.jumpTo(new Date(Date.now() + dice.between(-48, 48) * 3_600_000).toISOString()),

  async expireHolds({ world }) {
    const expired = await world.server.query(`update hold set expires_at = now() - interval '1 second' returning sale_id`);
    for (const { sale_id } of expired) world.seen.excused.add(sale_id);
  },
};

/** Mends what is broken, each thing if `now()` says so. */
export async function heal(world, now: () => boolean) {
  for (const station of world.stations) {
    if (now() && station.bridgeDown) {
      station.bridgeDown = false;
      await station.forecourt.restartBridge().catch(() => (station.bridgeDown = true));
    }
    for (const pump of station.usedPumps) if (now() && !pump.online) pump.setOnline(true);
  }
  for (const { till, cable, dead } of world.counters) {
    if (now()) cable.restore();
    if (now() && !till.api.connection.getState().online) till.internet.set(true);
    if (!dead && till.controller.store.getState().link === 'unreachable') till.bridgeLink.retryNow();
  }
  await world.quiet();
}
