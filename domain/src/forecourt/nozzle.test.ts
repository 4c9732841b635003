import { nothingFlowed, reduceNozzle, startRun } from './nozzle';

const after = (...events) => events.reduce(reduceNozzle, startRun({ authorizationId: 'a', pumpNo: 2, nozzleNo: 1 }));
const report = (event, seq, volume = 0) => ({ event, seq, volume, amount: volume * 2 });
const finished = volume => ({ event: 'finished', delivery: { volume, amount: volume * 2 } });
const timedOut = { event: 'timedOut' };

test('a nozzle goes authorized, fueling, done', () => {
  const events = [report('authorized', 1), report('started', 2), finished(1000)];
  expect(events.map((_, index) => after(...events.slice(0, index + 1)).state)).toEqual(['authorized', 'fueling', 'done']);
});

test('the echo does not end the wait, and a long fill never times out', () => {
  expect(after(report('authorized', 1), timedOut)).toMatchObject({ state: 'error', fault: 'timeout' });
  expect(after(report('started', 2), timedOut).state).toBe('fueling');
});

test('late and repeated events change nothing', () => {
  expect(after(report('progress', 4, 1200), report('progress', 3, 800)).lastVolume).toBe(1200);
  expect(after(finished(3150), report('progress', 9, 3000), finished(9999))).toMatchObject({ state: 'done', lastVolume: 3150 });
});

test('fuel reported after a timeout ends the error, but no fuel does not', () => {
  expect(after(timedOut, finished(500)).state).toBe('done');
  expect(after(timedOut, finished(0)).state).toBe('error');
  expect(after(timedOut, { event: 'closed', volume: 0 }).state).toBe('error');
});

test('a delivery after release is kept and leaves the nozzle idle', () => {
  expect(after(timedOut, { event: 'closed', volume: 0 }, { event: 'released' }, finished(700))).toMatchObject({
    state: 'idle',
    delivery: { volume: 700 },
  });
});

test('a bridge that has forgotten an authorization cannot say that nothing flowed', () => {
  expect(nothingFlowed(after(), { outcome: 'neverSeen' })).toBe(true);
  expect(nothingFlowed(after(report('authorized', 1)), { outcome: 'neverSeen' })).toBe(false);
});
