import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { formatFor } from '@/shared/locales/format';
import { auditFacts, auditTitle } from './auditWords';

const format = formatFor({ currency: 'EUR', timeZone: 'UTC' });
const entry = (action, details = {}) => ({ action, details, subjectName: 'Diesel' });

test('every action that the server writes out has its own words', () => {
  const folder = join(__dirname, '../../server/src');
  const source = readdirSync(folder, { recursive: true })
    .filter(file => /(?<!\.test)\.ts$/.test(file))
    .map(file => readFileSync(join(folder, file), 'utf8'))
    .join('\n');
  const actions = source.match(/\baudit\([^;]+/g).flatMap(call => call.match(/(?<=')[a-z]+\.[a-z]+(?=')/gi) ?? []);
  expect(actions).toEqual(expect.arrayContaining(['price.scheduled', 'sale.voided']));
  expect(actions.filter(action => auditTitle(entry(action)) === auditTitle(entry('not.known')))).toEqual([]);
});

test('details are told in their units, without ids or stored values', () => {
  const changes = {
    price: { from: 1799, to: 1829 },
    dailyVolumeLimit: { from: null, to: 5000 },
    role: { from: 'cashier', to: 'admin' },
    blocked: { from: false, to: true },
    vehiclePlates: { from: [], to: ['AB-1', 'AB-2'] },
  };
  expect(auditFacts(entry('account.changed', { amount: -1250, reference: null, productId: 'diesel', changes }), format)).toEqual([
    ['Amount', '−€12.50'],
    ['Price', '1.799 → 1.829'],
    ['Daily limit', 'None → 50.00 L'],
    ['Role', 'Cashier → Administrator'],
    ['Blocked', 'No → Yes'],
    ['Plates', 'None → AB-1, AB-2'],
  ]);
});
