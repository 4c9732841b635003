import type { BindReply, BindRequest } from '@pumpside/domain/api/auth';
import { code as isoCurrency } from 'currency-codes';
import { eq, sql } from 'drizzle-orm';
import type { Actor } from '@pumpside/domain/staff';
import { audit } from '../audit/audit';
import type { BoundDevice } from '../auth/identify';
import { digestOf, newSecret, randomCode } from '../auth/secrets';
import type { Transaction } from '../database/connect';
import { only } from '../database/statement';
import { HttpError } from '../http/errors';
import { stationFields } from '../pull/fields';
import { employee } from '../staff/schema';
import { device, station } from './schema';

const deviceFields = { id: device.id, name: device.name, receiptPrefix: device.receiptPrefix };

/** Money is whole cents everywhere, which suits only a currency with two decimals. */
export function checkCurrency(currency: string): void {
  if (isoCurrency(currency)?.digits !== 2) {
    throw new HttpError(422, 'unsupportedCurrency', `${currency} is not a currency with two decimals.`, { currency });
  }
}

async function createStation(tx: Transaction, admin: Actor, wanted: BindRequest['station']): Promise<string> {
  if (!wanted) throw new HttpError(422, 'stationRequired', 'Describe the new station to bind its first till.');
  const currency = wanted.currency.toUpperCase();
  checkCurrency(currency);

  // Two first stations must not each choose a currency.
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('pumpside currency'))`);
  const [other] = await tx.select({ currency: station.currency }).from(station).limit(1);
  if (other && other.currency !== currency) {
    throw new HttpError(409, 'currencyMismatch', `Every station on this server uses ${other.currency}.`, other);
  }

  const seller = { name: wanted.name, address: '', taxNumber: '', footer: '' };
  const created = only(
    await tx
      .insert(station)
      .values({ ...wanted, currency, seller })
      .returning()
  );
  await tx.update(employee).set({ stationId: created.id }).where(eq(employee.id, admin.id));
  await audit(tx, { stationId: created.id, actor: admin }, 'station.created', created);
  return created.id;
}

/** The prefix is random, because a counter would hand out the same ones again after a backup is restored. */
async function addDevice(tx: Transaction, values: { stationId: string; name: string; keyHash: string }): Promise<BindReply['device']> {
  const [added] = await tx
    .insert(device)
    .values({ ...values, receiptPrefix: randomCode(5) })
    .onConflictDoNothing({ target: device.receiptPrefix })
    .returning(deviceFields);
  return added ?? addDevice(tx, values);
}

/** A device that is bound again keeps its receipt prefix and its place in its queue. */
async function renewDevice(tx: Transaction, id: string, values: { name: string; keyHash: string }): Promise<BindReply['device']> {
  return only(
    await tx
      .update(device)
      .set({ ...values, revokedAt: null })
      .where(eq(device.id, id))
      .returning(deviceFields)
  );
}

/** Binds a device to the administrator's station, which it creates if they have none. */
export async function bindDevice(
  tx: Transaction,
  admin: Actor,
  request: BindRequest,
  known: BoundDevice | null = null
): Promise<BindReply> {
  const own = only(await tx.select({ stationId: employee.stationId }).from(employee).where(eq(employee.id, admin.id)).for('no key update'));
  const stationId = own.stationId ?? (await createStation(tx, admin, request.station));
  const deviceKey = newSecret();
  const values = { stationId, name: request.deviceName, keyHash: digestOf(deviceKey) };
  const bound = await (known?.stationId === stationId ? renewDevice(tx, known.id, values) : addDevice(tx, values));
  await audit(tx, { stationId, actor: admin }, 'device.bound', bound, { receiptPrefix: bound.receiptPrefix });
  return { station: only(await tx.select(stationFields).from(station).where(eq(station.id, stationId))), device: bound, deviceKey };
}
