import { KeyBurst } from './KeyBurst';

function keyIn(burst, text, gapMs, from = 0) {
  [...text].forEach((key, index) => burst.add(key, from + index * gapMs));
  return from + text.length * gapMs;
}

test.each([
  ['a scanner', '0012345678905', 8, '0012345678905'],
  ['a slow wireless scanner', 'FIVEOFF', 45, 'FIVEOFF'],
  ['a quick typist', 'coffee', 70, null],
  ['two keys rolled together', '20', 10, null],
])('%s', (_who, text, gapMs, code) => {
  const burst = new KeyBurst();
  expect(burst.end(keyIn(burst, text, gapMs))).toBe(code);
});

test('what was typed before a scan is no part of its code', () => {
  const burst = new KeyBurst();
  expect(burst.end(keyIn(burst, '5012345', 5, keyIn(burst, 'cof', 120)))).toBe('5012345');
});

test('a late Enter, or a second one, is no scan', () => {
  const burst = new KeyBurst();
  expect(burst.end(keyIn(burst, '5012345', 5) + 500)).toBeNull();
  const at = keyIn(burst, '5012345', 5, 1000);
  expect([burst.end(at), burst.end(at + 5)]).toEqual(['5012345', null]);
});
