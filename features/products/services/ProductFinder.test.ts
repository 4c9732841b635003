import { CacheRepository } from '@/features/sync/repositories/CacheRepository';
import { nodeTill, type NodeTill } from '@/test/rig/nodeTill';

let till: NodeTill;
const product = (name: string, rest = {}) => ({ id: name, name, kind: 'goods', active: true, barcode: null, ...rest });
const found = async (text: string) => (await till.productFinder.search(text)).products.map(({ name }) => name);

beforeAll(async () => {
  till = await nodeTill();
  const products = [
    ...['Steak pie', 'Iced tea', 'Tea', 'Tea towel', 'Crème brûlée', '100% juice', 'Wiper_blade'].map(name => product(name)),
    ...Array.from({ length: 150 }, (_, index) => product(`Bulb ${index}`)),
    product('Peanuts', { barcode: '012345678905' }),
    product('Old tea', { active: false, barcode: '4000000000006' }),
    product('Diesel', { kind: 'fuel' }),
  ];
  await till.db.write(tx => CacheRepository.store(tx, { products }));
});
afterAll(() => till.kill());

test('names that start with the word come first, then words that do, then the rest', async () => {
  expect(await found('tea')).toEqual(['Tea', 'Tea towel', 'Iced tea', 'Steak pie']);
});

test.each([
  ['CREME brulee', ['Crème brûlée']],
  ['  brû  crè ', ['Crème brûlée']],
  ['%', ['100% juice']],
  ['_', ['Wiper_blade']],
  [`' OR 1=1 --`, []],
  ['345678', ['Peanuts']],
  ['0012345678905', ['Peanuts']],
  ['diesel', []],
  ['old', []],
])('searching for %j finds %j', async (text, names) => expect(await found(text)).toEqual(names));

test('a long list is cut short, and says so', async () => {
  expect(await till.productFinder.search('bulb')).toMatchObject({ more: true, products: { length: 60 } });
  expect(await till.productFinder.search('bulb 149')).toMatchObject({ more: false, products: { length: 1 } });
});

test('a barcode finds its product with or without a leading zero', async () => {
  for (const code of ['012345678905', '0012345678905']) expect(await till.productFinder.byBarcode(code)).toMatchObject({ name: 'Peanuts' });
  expect(await till.productFinder.byBarcode('345678')).toBeNull();
});
