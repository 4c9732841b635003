import { readdirSync, readFileSync, rmSync, statSync } from 'node:fs';
import { join, relative, resolve } from 'node:path';
import { LOGINS } from '@/dev/logins';
import { COUPONS, CUSTOMERS, SAMPLE_STATION } from '@/dev/sample/codes';
import { buildPrograms } from '@/scripts/buildPrograms';
import { exportApp } from '@/scripts/buildWeb';

const BUILT = resolve('.cache/bundles');
const NEVER_SHIPPED = [
  ...Object.values(LOGINS).flatMap(({ password, displayName }) => [password, displayName]),
  ...Object.values(CUSTOMERS).map(({ cardCode }) => cardCode),
  ...Object.values(COUPONS),
  SAMPLE_STATION.name,
  ...['ScriptedController', 'SimulatedPump', 'PtsFirmware', 'startPrinterSink', 'smtp-server', 'node-sqlite3-wasm'],
];

const filesIn = folder =>
  readdirSync(join(BUILT, folder), { recursive: true })
    .map(name => join(BUILT, folder, name))
    .filter(file => statSync(file).isFile());

beforeAll(async () => {
  rmSync(BUILT, { recursive: true, force: true });
  // The Hermes compiler has no build for Linux on Arm.
  exportApp(
    ['all'],
    relative('.', BUILT),
    '--source-maps',
    ...(process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [])
  );
  await buildPrograms(BUILT);
}, 20 * 60_000);

const APPS = ['web', 'android', 'ios'].map(platform => `_expo/static/js/${platform}`);

test.each([...APPS, 'server', 'bridge'])('the bundle in %s holds no stand-in, sample data or login', folder => {
  const text = filesIn(folder)
    .filter(file => !file.endsWith('.map'))
    .map(file => readFileSync(file, 'latin1'))
    .join();
  expect(text.length).toBeGreaterThan(100_000);
  expect(NEVER_SHIPPED.filter(words => text.includes(words))).toEqual([]);
});

test.each(APPS)('the bundle in %s has no source from dev/ or test/', folder => {
  const sources = filesIn(folder)
    .filter(file => file.endsWith('.map'))
    .flatMap(file => JSON.parse(readFileSync(file, 'utf8')).sources);
  expect(sources).toContain('/app/services/createTill.ts');
  expect(sources.filter(source => /^\/(dev|test)\/|\.test\.tsx?$/.test(source))).toEqual([]);
});
