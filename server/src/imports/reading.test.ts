import { readFile } from 'node:fs/promises';
import { strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { previewOf } from '@/dev/imports/previewOf';

const read = (file, choices = {}) => previewOf(Buffer.from(file), { kind: 'products', ...choices });
const CLEAN = 'Name,Price,Barcode\nCafé crème,2.50,012345678905\n"Water, still",1.099,\nTyre set,1250.00,80656074\n';
const PRODUCTS = [
  { name: 'Café crème', price: '2.50', barcode: '012345678905' },
  { name: 'Water, still', price: '1.099', barcode: null },
  { name: 'Tyre set', price: '1250.00', barcode: '80656074' },
];

test.each([
  ['clean', CLEAN],
  ['with a byte-order mark', `\ufeff${CLEAN}`],
  ['in UTF-16', iconv.encode(CLEAN, 'utf16')],
  ['in Windows-1252', iconv.encode(CLEAN, 'windows-1252')],
  ['with mixed line ends', CLEAN.replace('\n', '\r\n').replace('05\n', '05\r')],
  ['under a title, with empty rows', `Price list\nSpring, north\n\n${CLEAN.replaceAll('\n', '\n,,\n\n')}`],
  ['with other titles', CLEAN.replace('Name,Price,Barcode', ' ITEM_NAME , "Price (EUR)",ean-13')],
  ['with its titles repeated', `${CLEAN}Name,Price,Barcode\n`],
  [
    'with semicolons and decimal commas',
    'Liste\nArtikel;Preis;EAN\nCafé crème;2,50 €;="012345678905"\nWater, still;1,099;n/a\nTyre set;1.250,00;8065 6074',
  ],
])('a file %s gives the same products', async (_, file) => {
  expect(await read(file)).toMatchObject({ rows: PRODUCTS, problems: [] });
});

test.each(['', '\ufeff'])('barcodes in the first column keep their zeros, and 1.23457E+11 is refused with its row (%j)', async mark => {
  expect(await read(`${mark}Barcode,Name,Price\n0012345678905,Cola,1.80\n1.23457E+11,Chips,2.00\n`)).toMatchObject({
    rows: [{ name: 'Cola', price: '1.80', barcode: '0012345678905' }],
    problems: [{ row: 3, message: expect.stringMatching(/Barcode.*1\.23457E\+11/) }],
  });
});

test('a workbook is read from the sheet that has the titles, with its numbers as Excel shows them', async () => {
  // Its first sheet holds a note. The second has a title, the price 1.0990000000000002, and in row 7 a barcode of 16 digits as a number.
  const file = await readFile('test/fixtures/price-list.xlsx');
  expect(await read(file)).toMatchObject({ rows: PRODUCTS, problems: [{ row: 7, message: expect.stringContaining('digits are lost') }] });
  await expect(read(file.subarray(0, 400))).rejects.toMatchObject({ code: 'unreadableWorkbook' });
});

test("a formula's error in a workbook is a problem, not an empty cell", async () => {
  const parts = unzipSync(await readFile('test/fixtures/price-list.xlsx'));
  const sheet = 'xl/worksheets/sheet2.xml';
  const failed = Buffer.from(parts[sheet])
    .toString()
    .replace(/<c r="C7".*?<\/c>/, '<c r="C7" t="e"><f>NA()</f><v>#N/A</v></c>');
  expect(await read(zipSync({ ...parts, [sheet]: strToU8(failed) }))).toMatchObject({
    rows: PRODUCTS,
    problems: [{ row: 7, message: 'Barcode: its formula gives the error #N/A.' }],
  });
});

test.each([
  ['Diesel can,"1,799",,', 'ambiguous'],
  ['Tea,2,50,,', 'more cells'],
  ['Tea,variable,,', 'not a number'],
  ['Tea,50¢,,', 'not a number'],
  ['Tea,-2.50,,', 'too small'],
  ['Tea,2.5001,,', 'too many decimals'],
  ['Tea,,,', 'Price: the cell is empty'],
  [',2.50,,', 'Name: the cell is empty'],
  ['Te\0a,2.50,,', 'cannot be read'],
  ['Tea,2.50,12345678905,', 'leading zero'],
  ['Tea,2.50,"80656074,80085430",', 'not valid'],
  ['Tea,2.50,,0.21', 'fraction or a percentage'],
  ['Tea,2.50,#N/A,', 'formula'],
  ['#REF!,2.50,,', 'formula'],
  ['COFFEE,2.60,,', 'duplicate of row 2'],
  ['-----,2.50,,', 'not valid'],
  ['Total,2.50,,', 'totals'],
  ['"Tea,2.50,,\nWiper 15",9.00,,', 'not closed'],
])('the row %j is left out: %s', async (row, cause) => {
  expect(await read(`Name,Price,Barcode,VAT\nCoffee,2.50,,21%\n${row}\n`)).toMatchObject({
    rows: [{ name: 'Coffee' }],
    problems: [{ row: 3, message: expect.stringContaining(cause) }],
  });
});

test('1.799 is a decimal only where the file shows that it is', async () => {
  const prices = async file => (await read(file)).rows.map(({ price }) => price);
  expect(await prices('Name,Price\nA,1.799')).toEqual(['1.799']);
  expect(await prices('Name;Price\nA;1.799\nB;2.5')).toEqual(['1.799', '2.50']);
  expect(await prices('Name;Price\nA;1.799')).toEqual([]);
  expect(await prices('Name\tPrice\nA\t1,799')).toEqual([]);
});

test('a cost is never taken for the price, and two prices must be chosen from', async () => {
  expect((await read('Item Name,Cost Price,Unit Price\nOil,8,12')).rows).toMatchObject([{ price: '12.00' }]);
  expect((await read('Name,Price (excl. VAT)\nOil,10')).problems[0].message).toContain('no column');
  const twoShops = 'Name,Price [North],Price [South]\nOil,12,13';
  expect((await read(twoShops)).problems[0].message).toContain('several columns');
  expect((await read(twoShops, { columns: { price: 2 } })).rows).toMatchObject([{ price: '13.00' }]);
});

test('a file without titles loses no row once its columns are chosen', async () => {
  const { rows } = await read('Oil;12,50\nWax;3,00', { titleRow: 0, columns: { name: 0, price: 1 } });
  expect(rows).toMatchObject([{ name: 'Oil', price: '12.50' }, { name: 'Wax' }]);
});

test("a variant without a name takes its group's", async () => {
  const { rows, problems } = await read('Handle,Name,Option 1 value,Price [Shop]\nwash,Wash,Quick,6\nwash,,Full,9\nwax,,Hot,4');
  expect(rows.map(({ name }) => name)).toEqual(['Wash (Quick)', 'Wash (Full)']);
  expect(problems).toMatchObject([{ row: 4 }]);
});

test('an encoding that too few letters give away can be chosen', async () => {
  const file = iconv.encode('Name,Price\nВода,1.10', 'windows-1251');
  expect((await read(file, { encoding: 'windows-1251' })).rows).toMatchObject([{ name: 'Вода' }]);
  expect((await read(file, { encoding: 'UTF-8' })).problems[0].message).toContain('cannot be read');
});

test('a quotation mark that never closes names its row', async () => {
  await expect(read('Name,Price\nOil,12\n"Wax,3\nTea,2')).rejects.toMatchObject({ code: 'brokenQuotes', details: { row: 3 } });
});

test('customers are read from split names, with codes and figures as people write them', async () => {
  const file =
    'Vorname;Name;E-Mail;Telefon;Kartennummer;Stufe;Punkte\nFirst;Sample;A@Example.com;+49 30 555 0101;00123;Silber;1.250\nSecond;Sample;nobody;;;;';
  expect(await read(file, { kind: 'customers' })).toMatchObject({
    rows: [{ name: 'First Sample', email: 'a@example.com', phone: '+49 30 555 0101', cardCode: '00123', tier: 'silver', points: 1250 }],
    problems: [{ row: 3, message: 'E-mail: “nobody” is not valid.' }],
  });
});
