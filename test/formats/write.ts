import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { ACCOUNTS, COUPONS, CUSTOMERS } from '@/dev/sample/codes';
import { sqliteDisk } from '../doubles/nodeSqlite';
import { startRig } from '../rig/startRig';
import { secretsIn } from '../doubles/secretsIn';

/** Stops a station in the middle of a day, and keeps what its till, bridge and server have stored. */
async function main(version = '') {
  const folder = join(__dirname, version);
  if (existsSync(folder)) throw new Error('Name a new version. A fixture is never written again.');
  mkdirSync(folder);
  const file = join(folder, 'till.sqlite');
  const secrets = {};
  const rig = await startRig({ directory: join(folder, 'bridge'), journal: undefined });
  const till = await rig.addTill({ as: 'supervisor', disk: sqliteDisk(file), platform: { secrets: secretsIn(secrets) } });

  await till.corrections.voidSale((await till.sellGoods('Coffee')).id, { reason: 'Wrong item', fuel: 'writeOff' });
  await till.topUps.payCash({ id: till.newId(), customerId: CUSTOMERS.client.id, accountId: ACCOUNTS.client.id, amount: 2500 }, 2500);
  await till.shiftReports.closeShift(12_500);
  await till.shifts.open(10_000);
  const { id, lines } = await till.sellGoods('Car wash', 'Car wash');
  await till.corrections.returnGoods(id, { reason: 'Unwanted', returnsSeen: 0, picks: { [lines[0].id]: 100 } });
  await till.cashMovements.record({ kind: 'safeDrop', amount: 5000, reason: 'Routine' });
  await till.sync.syncNow();

  till.internet.set(false);
  await till.addGoods('Jump leads');
  await till.attach(CUSTOMERS.basic.cardCode);
  await till.addCoupon(COUPONS.singleUse);
  await till.payCash();
  await till.fillUp({ pump: 1 });
  await rig.pumps.pump(1).deliver('10.00');
  await till.untilPump(1, 'toPay');
  await till.prepay({ pump: 2, amount: '20.00' });
  await till.addGoods('Coffee');
  await till.kill();
  await rig.pumps.pump(2).deliver();
  await rig.forecourt.restartBridge();

  const dump = execFileSync('pg_dump', ['--no-owner', '--no-privileges', rig.server.databaseUrl], { encoding: 'utf8' });
  // An older psql does not know these two commands.
  writeFileSync(join(folder, 'server.sql.gz'), gzipSync(dump.replace(/^\\(un)?restrict .*$/gm, '')));
  await rig.close();
  till.disk.db.close();
  writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  writeFileSync(join(folder, 'secrets.json'), JSON.stringify(secrets));
  rmSync(file);
}

void main(process.argv[2]);
