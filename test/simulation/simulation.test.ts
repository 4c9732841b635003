import { createTemplate } from '../rig/startStation';
import { runSeed } from './runSeed';

let template;
beforeAll(async () => void (template = await createTemplate()));
afterAll(() => template.drop());

test.each([1, 2, 3])('seed %i loses no litre and no cent', async seed => {
  const { sales, faults, violations } = await runSeed(seed, template.name);
  expect(violations).toEqual([]);
  expect(Math.min(sales, faults)).toBeGreaterThan(5);
});
