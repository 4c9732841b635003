import { Sightings } from './Sightings';

const countedAt = times => {
  const sightings = new Sightings();
  return times.filter(at => sightings.isNew('FIVEOFF', at));
};

test('five camera callbacks in 10 ms are one scan', () => {
  expect(countedAt([0, 2, 5, 7, 10])).toEqual([0]);
});

test('a code that stays in view counts once, and again after it was taken away', () => {
  expect(countedAt([0, 1000, 2000, 3000, 6000])).toEqual([0, 6000]);
});

test('two codes in view count once each', () => {
  const sightings = new Sightings();
  expect(['A', 'B', 'A', 'B'].filter((code, at) => sightings.isNew(code, at))).toEqual(['A', 'B']);
});
