import { randomUUID } from 'node:crypto';
import { readSettings } from './settings';

const least = {
  BRIDGE_KEY: randomUUID(),
  BRIDGE_DATA_DIR: 'data',
  PTS_URL: 'http://127.0.0.1',
  PTS_USER: 'bridge',
  PTS_PASSWORD: randomUUID(),
};

test.each(Object.keys(least))('%s has no default', name => {
  expect(() => readSettings({ ...least, [name]: '' })).toThrow(`Setting ${name}: is missing`);
});

test.each([
  ['BRIDGE_KEY', { BRIDGE_KEY: 'short-secret' }],
  ['BRIDGE_PORT', { BRIDGE_PORT: '70000' }],
  ['BRIDGE_TLS_CERT', { BRIDGE_TLS_CERT: `${__filename}.missing`, BRIDGE_TLS_KEY: __filename }],
  ['BRIDGE_TLS_KEY', { BRIDGE_TLS_CERT: __filename }],
  ['BRIDGE_PRINTERS', { BRIDGE_PRINTERS: '127.0.0.1:9100' }],
  ['BRIDGE_PRINTERS', { BRIDGE_PRINTERS: 'A=127.0.0.1,A=localhost' }],
  ['PTS_CERT_SHA256', { PTS_URL: 'https://127.0.0.1' }],
])('a wrong %s is named, without its value', (name, change) => {
  const read = () => readSettings({ ...least, ...change });
  expect(read).toThrow(`Setting ${name}: `);
  expect(read).not.toThrow(Object.values(change)[0]);
});

test('printers are read by name, on the raw printing port unless another is given', () => {
  expect(readSettings({ ...least, BRIDGE_PRINTERS: 'Front desk = 127.0.0.1, Office=localhost:9101' }).BRIDGE_PRINTERS).toEqual([
    { name: 'Front desk', host: '127.0.0.1', port: 9100 },
    { name: 'Office', host: 'localhost', port: 9101 },
  ]);
});
