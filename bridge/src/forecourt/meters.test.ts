import { compareMeter, SMALLEST_SURPLUS } from './meters';

/** The surplus that each of a run of readings finds, after one fill of 30 L on a meter that showed 1,000 L. */
function surpluses(...readings) {
  let meter = { read: 100_000, expected: 103_000, fills: 1 };
  return readings.map(read => {
    const result = compareMeter(meter, read, SMALLEST_SURPLUS);
    meter = result.meter;
    return result.surplus;
  });
}

test.each([
  ['rounding is no surplus', [103_001, 103_001], [0, 0]],
  ['a surplus is found once', [107_210, 107_210], [4210, 0]],
  ['a meter that catches up late finds nothing', [100_000, 103_000], [0, 0]],
  ['small gaps add up', [103_060, 103_120], [0, 120]],
  ['a replaced meter starts afresh', [50, 2050], [0, 2000]],
])('%s', (_name, readings, found) => expect(surpluses(...readings)).toEqual(found));
