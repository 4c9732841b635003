import { connectTill, fillUp, openForecourt, refusal, startLink } from '@/test/bridge/linkRig';
import { manualClock } from '@/test/doubles/manualClock';
import { eventually } from '@/test/eventually';

const politely = { override: false };

async function unpaidFill(requested) {
  const clock = manualClock();
  const station = await openForecourt({ clock });
  const [owner, other] = [await connectTill(station), await connectTill(station, { id: 'B' })];
  const handOver = { requested: jest.fn(requested), taken: jest.fn(async () => undefined) };
  owner.onHandOver(handOver);
  const preset = fillUp();
  await owner.authorize('1-1', preset);
  station.pump.finish('31.50');
  await owner.untilHeard({ event: 'finished' });
  await eventually(() => expect(other.view().deliveries).toHaveLength(1));
  return { station, clock, owner, other, handOver, id: preset.authorizationId };
}

test('a fill passes to another till once its owner has let go', async () => {
  const { owner, other, handOver, id } = await unpaidFill(async () => true);
  await other.claim(id, politely);
  expect(other.finished()).toMatchObject([{ id, volume: 3150 }]);
  await eventually(() => expect(handOver.taken).toHaveBeenCalledWith(id));
  await owner.settle(id);
  expect(owner.view().deliveries).toMatchObject([{ owner: { id: 'B' } }]);
});

test('of two tills that claim together, one gets the fill', async () => {
  const { station, other, id } = await unpaidFill(async () => true);
  const claimants = [other, await connectTill(station, { id: 'C' })];
  for (const till of claimants) till.onHandOver({ requested: async () => true, taken: async () => undefined });
  const results = await Promise.allSettled(claimants.map(till => till.claim(id, { override: true })));
  expect(results.filter(({ status }) => status === 'rejected')).toMatchObject([{ reason: refusal('claimLost') }]);
  expect(claimants.flatMap(till => till.finished())).toHaveLength(1);
});

test('an owner that says no cannot be overridden', async () => {
  const { other, id } = await unpaidFill(async () => false);
  await expect(other.claim(id, { override: true })).rejects.toMatchObject({ ...refusal('ownerBusy'), details: { till: 'Till A' } });
});

test('a fill that is settled while it is being claimed is not handed over', async () => {
  const { owner, other, id } = await unpaidFill(() => owner.settle(id).then(() => true));
  await expect(other.claim(id, politely)).rejects.toMatchObject(refusal('deliveryGone'));
});

test('an owner that lets go too late gets the fill back', async () => {
  let letGo;
  const { clock, owner, other, id } = await unpaidFill(() => new Promise(resolve => (letGo = resolve)));
  const claim = other.claim(id, politely);
  await eventually(() => expect(letGo).toBeDefined());
  clock.advance(3000);
  await expect(claim).rejects.toMatchObject(refusal('ownerSilent'));
  letGo(true);
  await eventually(() => expect(owner.finished()).toHaveLength(2));
});

test('a till that was overridden is told at each connection until it has taken note', async () => {
  const { station, owner, other, id } = await unpaidFill();
  owner.bridgeLink.stop();
  await eventually(() => expect(other.view().deliveries[0].owner.connected).toBe(false));
  await expect(other.claim(id, politely)).rejects.toMatchObject(refusal('ownerSilent'));
  await other.claim(id, { override: true });
  await station.restartBridge();

  async function timesTold(takeNote) {
    const [till, taken] = [startLink(station), jest.fn(takeNote)];
    till.onHandOver({ requested: async () => false, taken });
    await till.untilLink('connected');
    await till.settle(id);
    till.bridgeLink.stop();
    expect(till.finished()).toEqual([]);
    return taken.mock.calls.length;
  }
  const [never, atOnce] = [() => new Promise(() => undefined), async () => undefined];
  expect([await timesTold(never), await timesTold(atOnce), await timesTold(atOnce)]).toEqual([1, 1, 0]);
});
