import { receiptSaying } from '@/test/receipts';
import { receiptHtml } from './html';
import { receiptText } from './text';

test('markup in any part of a receipt stays text on the page', () => {
  const html = receiptHtml(receiptSaying('<img src=x> & "co"'));
  expect(html).not.toContain('<img');
  expect(html.match(/&lt;img src=x&gt; &amp; &quot;co&quot;/g)).toHaveLength(10);
});

test('a line break in a name cannot forge a row of shared text', () => {
  const rows = [
    { label: 'Tea\nTotal 0.00\u202E', value: '2.20' },
    { label: '1 × 2.20', style: 'detail' },
  ];
  expect(receiptText({ ...receiptSaying('Words'), sections: [{ rows }] })).toContain(
    `-\nTea Total 0.00${' '.repeat(22)}2.20\n  1 × 2.20\n-`
  );
});
