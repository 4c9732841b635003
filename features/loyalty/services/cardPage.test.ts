import { cardPage } from './cardPage';

test('an imported card code stays text on the printed card', () => {
  const page = cardPage({ cardCode: '<b>1', initials: 'A&' });
  expect(page).toContain('&lt;b&gt;1');
  expect(page).toContain('A&amp;');
});
