import { mergeEdits } from './mergeEdits';

const start = { name: 'Oil', tax: '21', plates: ['A'] };

test('changes to different fields are both kept', () => {
  expect(mergeEdits(start, { ...start, plates: ['A', 'B'] }, { ...start, tax: '9' })).toEqual({
    values: { name: 'Oil', tax: '9', plates: ['A', 'B'] },
    clashes: [],
  });
});

test('a field clashes only if both changed it, and differently', () => {
  const { values, clashes } = mergeEdits(start, { name: 'Mine', tax: '9', plates: ['A'] }, { name: 'Theirs', tax: '9', plates: [] });
  expect(values).toEqual({ name: 'Mine', tax: '9', plates: [] });
  expect(clashes).toEqual(['name']);
});
