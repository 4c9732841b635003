import { randomBytes, randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { MAX_BRIDGE_FRAME_BYTES } from '@pumpside/domain/link/messages';
import { bodyOf, FrameSeal, PROTOCOL, VERSION } from '@pumpside/domain/link/pairing';
import { WebSocketServer } from 'ws';
import { listen } from '@/dev/forecourt/listen';
import { afterTest, refusal, startLink } from '@/test/bridge/linkRig';

const key = randomUUID();
const hello = { protocol: PROTOCOL, versions: [VERSION], nonce: randomUUID() };
const event = {
  event: 'started',
  nozzleId: '1-1',
  authorizationId: randomUUID(),
  seq: 1,
  volume: 0,
  amount: 0,
  at: '2027-01-15T12:00:00Z',
};
const welcome = { tick: 0, messages: [{ type: 'event', event }, { type: 'ready' }] };

/** A till connected to something that greets it, and answers its every frame, as the test says. */
async function tillFacing(greeting, answer, answerKey = key) {
  const server = createServer();
  new WebSocketServer({ server }).on('connection', socket => {
    let seal;
    socket.on('error', () => undefined).send(greeting);
    socket.on('message', data => {
      const message = JSON.parse(bodyOf(String(data)));
      seal ??= new FrameSeal('bridge', { key: answerKey, bridgeNonce: hello.nonce, tillNonce: message.nonce });
      socket.send(answer(seal, message, String(data)));
    });
  });
  const { port, close } = await listen(server);
  afterTest(close);
  return startLink({ port, key });
}

test.each([
  ['a web page', '<html>', 'notABridge'],
  ['bytes', randomBytes(100), 'notABridge'],
  ['a later version', JSON.stringify({ ...hello, versions: [VERSION + 1] }), 'otherVersion'],
])('a greeting that is %s is told apart', async (_name, greeting, status) => {
  const till = await tillFacing(greeting, () => '');
  await till.untilLink(status);
  expect(till.store.getState().link).toBe('unreachable');
});

test.each([
  ['sealed with another key', seal => seal.apply(welcome), randomUUID(), 'keyRefused'],
  ['not sealed', () => JSON.stringify(welcome), key, 'keyRefused'],
  ["the till's own, reflected", (_seal, _message, frame) => frame, key, 'keyRefused'],
  ['oversized', seal => seal.apply({ ...welcome, padding: 'x'.repeat(MAX_BRIDGE_FRAME_BYTES) }), key, 'notABridge'],
  ['malformed', seal => seal.apply({ tick: 0, messages: [{ type: 'event', event: { ...event, volume: -1 } }] }), key, 'notABridge'],
])('nothing is believed from a frame that is %s', async (_name, answer, answerKey, status) => {
  const till = await tillFacing(JSON.stringify(hello), answer, answerKey);
  await till.untilLink(status);
  expect(till.heard).toEqual([]);
});

test('a result of the wrong shape leaves the outcome unknown', async () => {
  const answer = (seal, { id }) => seal.apply(id ? { tick: 0, messages: [{ type: 'done', id, result: 'yes' }] } : welcome);
  const till = await tillFacing(JSON.stringify(hello), answer);
  await till.untilLink('connected');
  expect(till.heard).toEqual([event]);
  await expect(till.readMeters()).rejects.toMatchObject(refusal('unreachable'));
});
