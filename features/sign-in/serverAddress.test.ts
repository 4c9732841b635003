import { serverAddressSchema } from './serverAddress';

test.each([
  [' pos.example.com/ ', 'https://pos.example.com'],
  ['https://pos.example.com:8443/till/', 'https://pos.example.com:8443/till'],
  ['http://localhost:3000', 'http://localhost:3000'],
  ['http://127.0.0.1', 'http://127.0.0.1'],
  ['http://[::1]:3000', 'http://[::1]:3000'],
])('%s is %s', (typed, address) => {
  expect(serverAddressSchema.parse(typed)).toBe(address);
});

test.each([
  '',
  'https://',
  'two words',
  'ftp://pos.example.com',
  'http://pos.example.com',
  'http://localhost.example.com',
  'http://127.0.0.1.example.com',
  'http://localhost:80@example.com',
])('%j is refused', typed => {
  expect(serverAddressSchema.safeParse(typed).success).toBe(false);
});
