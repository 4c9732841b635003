import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { COMMAND_LIFE_MS, HEARTBEAT_MS, MAX_TILL_FRAME_BYTES } from '@pumpside/domain/link/messages';
import { CLOSE, FrameSeal, VERSION } from '@pumpside/domain/link/pairing';
import { WebSocket } from 'ws';
import { startUnreliableLink } from '@/dev/forecourt/unreliableLink';
import { newCertificate } from '@/test/bridge/certificate';
import { afterTest, connectTill, fillUp, openForecourt, refusal, startLink } from '@/test/bridge/linkRig';
import { manualClock } from '@/test/doubles/manualClock';
import { eventually } from '@/test/eventually';

/** A client that sends whatever it is told to. */
async function rawClient({ port, key }) {
  const socket = new WebSocket(`ws://127.0.0.1:${port}`).on('error', () => undefined);
  afterTest(() => socket.terminate());
  const frames = [];
  socket.on('message', data => frames.push(String(data)));
  const closed = new Promise(resolve => socket.on('close', resolve));
  await once(socket, 'message');
  const nonce = randomUUID();
  const seal = new FrameSeal('till', { key, bridgeNonce: JSON.parse(frames[0]).nonce, tillNonce: nonce });
  return {
    frames,
    closed,
    seal,
    send: (...sent) => sent.forEach(frame => socket.send(frame)),
    introduction: (version = VERSION) => seal.apply({ version, nonce, till: { id: 'raw', name: 'Raw' } }),
    authorize: pumpNo =>
      seal.apply({ type: 'command', id: 1, tick: 0, command: { name: 'authorize', pumpNo, nozzleNo: 1, preset: fillUp() } }),
  };
}

const stillStation = () => openForecourt({ clock: manualClock() });

describe('pairing', () => {
  test('a wrong key is refused, and learns nothing of the pumps', async () => {
    const { port, pump } = await stillStation();
    const till = startLink({ port, key: randomUUID() });
    await till.untilLink('keyRefused');
    expect(till.store.getState()).toEqual({ link: 'keyRefused', pumps: {} });

    const stranger = await rawClient({ port, key: randomUUID() });
    stranger.send(stranger.introduction(), stranger.authorize(1));
    expect([await stranger.closed, stranger.frames.length, pump.state]).toEqual([CLOSE.keyRefused, 1, 'idle']);
  });

  test('the key is in no frame', async () => {
    const station = await openForecourt();
    const send = jest.spyOn(WebSocket.prototype, 'send');
    afterTest(() => send.mockRestore());
    await (await connectTill(station)).authorize('1-1', fillUp());
    const wire = send.mock.calls.map(([frame]) => frame).join();
    expect(wire).toMatch(/"authorize".*"authorized"/);
    expect(wire).not.toContain(station.key);
  });

  test('a recorded conversation is useless on another connection', async () => {
    const station = await stillStation();
    const [first, second] = [await rawClient(station), await rawClient(station)];
    const recording = [first.introduction(), first.authorize(1)];
    second.send(...recording);
    expect([await second.closed, station.pump.state]).toEqual([CLOSE.keyRefused, 'idle']);
    first.send(...recording);
    await station.pump.whenArmed();
  });

  test('another version is refused', async () => {
    const client = await rawClient(await stillStation());
    client.send(client.introduction(VERSION + 1));
    expect(await client.closed).toBe(CLOSE.versionRefused);
  });

  test('connections that never pair are dropped, and keep no till out', async () => {
    const clock = manualClock();
    const station = await openForecourt({ clock });
    const idlers = [];
    for (let count = 0; count < 70; count += 1) idlers.push(await rawClient(station));
    await (await connectTill(station)).authorize('1-1', fillUp());
    clock.advance(10_000);
    expect(new Set(await Promise.all(idlers.map(({ closed }) => closed)))).toEqual(new Set([1006]));
  });
});

describe('a bad frame ends its connection, arms nothing, and disturbs no other till', () => {
  const garbage = {
    empty: () => '',
    'not JSON': () => '{'.repeat(200),
    binary: () => randomBytes(500),
    oversized: () => 'x'.repeat(MAX_TILL_FRAME_BYTES + 1),
    'sealed nonsense': client => client.seal.apply({ type: 'command', id: null }),
    'deeply nested': () => '0'.repeat(64) + '['.repeat(100_000),
  };
  const tampered = {
    altered: client => client.authorize(2).replace('"pumpNo":2', '"pumpNo":1'),
    'out of order': client => [client.seal.apply({ type: 'beat' }), client.authorize(1)][1],
    repeated: client => Array(2).fill(client.seal.apply({ type: 'beat' })),
  };

  test.each([
    ...Object.entries(garbage).map(([name, frame]) => [`${name}, before pairing`, client => [frame(client)]]),
    ...Object.entries({ ...garbage, ...tampered }).map(([name, frame]) => [name, client => [client.introduction(), frame(client)].flat()]),
  ])('%s', async (_name, framesOf) => {
    const station = await stillStation();
    const [till, client] = [await connectTill(station), await rawClient(station)];
    client.send(...framesOf(client), client.authorize(1));
    await client.closed;
    await till.authorize('2-1', fillUp());
    expect(station.pumps.all.map(({ state }) => state)).toEqual(['idle', 'armed']);
  });
});

describe('a stalled link', () => {
  test.each(['2001-01-01T00:00:00Z', '2099-01-01T00:00:00Z'])(
    "voids the authorization that it held up, with the bridge's clock at %s",
    async now => {
      const clock = manualClock();
      const station = await openForecourt({ clock });
      const till = await connectTill(station, { clock: manualClock() });
      clock.jumpTo(now);
      await till.authorize('2-1', fillUp());

      station.link.stall();
      const heldUp = till.authorize('1-1', fillUp());
      clock.advance(COMMAND_LIFE_MS + 1);
      station.link.restore();
      await expect(heldUp).rejects.toMatchObject(refusal('expired'));
      expect(station.pump.state).toBe('idle');
    }
  );

  test('is given up by the till only after its commands have expired, and is then replaced', async () => {
    const clock = manualClock();
    const station = await openForecourt({ clock });
    const till = await connectTill(station, { clock });
    station.link.stall();
    const heldUp = till.authorize('1-1', fillUp());
    clock.advance(COMMAND_LIFE_MS + HEARTBEAT_MS);
    expect(till.store.getState().link).toBe('connected');
    clock.advance(HEARTBEAT_MS);
    await expect(heldUp).rejects.toMatchObject(refusal('unreachable'));

    station.link.restore();
    clock.advance(250);
    await eventually(() => expect(till.store.getState().link).toBe('connected'));
    expect(station.pump.state).toBe('idle');
  });

  test('shows the other tills that its till is gone', async () => {
    const clock = manualClock();
    const station = await openForecourt({ clock });
    const cable = await startUnreliableLink(() => station.port);
    afterTest(cable.close);
    await (await connectTill({ ...station, port: cable.port })).authorize('1-1', fillUp());
    cable.stall();
    clock.advance(9000);
    const other = await connectTill(station, { id: 'B' });
    expect(other.view().fill.owner.connected).toBe(true);
    clock.advance(2000);
    await eventually(() => expect(other.view().fill.owner.connected).toBe(false));
  });
});

test('over TLS, only a till that trusts the certificate connects', async () => {
  const tls = await newCertificate();
  const station = await openForecourt({ tls });
  await startLink(station).untilLink('unreachable');
  await startLink(station, { tls: {} }).untilLink('unreachable');
  await (await connectTill(station, { tls: { ca: tls.cert } })).authorize('1-1', fillUp());
  expect(station.pump.state).toBe('armed');
});
