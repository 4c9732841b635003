import { cents } from '../money';
import { likelyCash } from './likelyCash';

test.each([
  [250, [500, 1000, 2000]],
  [2000, [5000, 10_000, 20_000]],
  [2110, [2500, 3000, 5000]],
  [6173, [6500, 7000, 10_000]],
  [7409, [7500, 8000, 10_000]],
  [20_000, []],
])('for %i cents a customer is likely to hand over %j', (due, notes) => expect(likelyCash(cents(due))).toEqual(notes));
