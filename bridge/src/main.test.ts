import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { SimulatedForecourt } from '@/dev/forecourt/SimulatedForecourt';
import { startUnreliableLink } from '@/dev/forecourt/unreliableLink';
import { newCertificate } from '@/test/bridge/certificate';
import { afterTest, connectTill, fillUp, scratchDirectory } from '@/test/bridge/linkRig';
import { startPts } from '@/test/bridge/ptsStandIn';
import { eventually } from '@/test/eventually';

function run(env) {
  const child = spawn(process.execPath, ['--import', 'tsx', path.join(__dirname, 'main.ts')], { env, cwd: __dirname });
  const bridge = {
    child,
    output: '',
    exited: once(child, 'close').then(([code]) => code),
    port: () => Number(/"port":(\d+)/.exec(bridge.output)?.[1]),
  };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', text => (bridge.output += text));
  afterTest(() => child.kill('SIGKILL') && bridge.exited);
  return bridge;
}

test('a missing setting stops the start with its name', async () => {
  const bridge = run({});
  expect(await bridge.exited).toBe(1);
  expect(bridge.output).toContain('Setting BRIDGE_KEY: is missing');
});

test('the bridge is killed at 12 L, and the next one reports one fill of 31.50 L and stops cleanly', async () => {
  const [data, files, tls, key] = [await scratchDirectory(), await scratchDirectory(), await newCertificate(), randomUUID()];
  await Promise.all(['cert', 'key'].map(name => writeFile(path.join(files, name), tls[name])));
  const pumps = new SimulatedForecourt({ pumpCount: 1 });
  const pts = await startPts(pumps, { tls });
  afterTest(pts.close);
  const env = {
    BRIDGE_KEY: key,
    BRIDGE_DATA_DIR: data,
    BRIDGE_PORT: '0',
    BRIDGE_TLS_CERT: path.join(files, 'cert'),
    BRIDGE_TLS_KEY: path.join(files, 'key'),
    PTS_URL: pts.access.url,
    PTS_USER: pts.access.user,
    PTS_PASSWORD: pts.access.password,
    PTS_CERT_SHA256: tls.fingerprint,
    PTS_POLL_MS: '50',
  };

  let bridge = run(env);
  const network = await startUnreliableLink(() => (!bridge.child.killed && bridge.port()) || undefined);
  afterTest(network.close);
  await eventually(() => expect(bridge.output).toContain('listening'));
  const till = await connectTill({ port: network.port, key }, { tls: { ca: tls.cert } });
  const preset = fillUp();
  await till.authorize('1-1', preset);
  pumps.pump(1).progress('12.00');
  await till.untilHeard({ event: 'progress', volume: 1200 });

  bridge.child.kill('SIGKILL');
  await bridge.exited;
  pumps.pump(1).finish('31.50');
  bridge = run(env);
  await till.untilHeard({ event: 'finished' });
  await till.readMeters();
  expect(till.view().deliveries).toMatchObject([{ delivery: { id: preset.authorizationId, volume: 3150 } }]);

  bridge.child.kill('SIGTERM');
  expect([await bridge.exited, await readdir(data)]).toEqual([0, ['journal.txt']]);
  for (const secret of [key, pts.access.password]) expect(bridge.output).not.toContain(secret);
});
