import type { Device } from '@pumpside/domain/api/auth';
import { actorOf, type Actor, type Employee } from '@pumpside/domain/staff';
import type { Database, Queryable } from '../database/connect';
import { only, statement } from '../database/statement';
import { digestOf } from './secrets';
import { TOKEN_LIFE } from './tokens';

export interface BoundDevice extends Device {
  stationId: string;
  /** The station's. */
  timeZone: string;
  boundAt: string;
  revoked: boolean;
}

export interface Caller {
  employee: Employee;
  actor: Actor;
  stationId: string | null;
  tokenHash: string;
  mustChangePassword: boolean;
  steppedDown: boolean;
  device: BoundDevice | null;
  /** The request carried a device key that is revoked, or that a restored server does not know. */
  deviceRevoked: boolean;
}
export type StationCaller = Caller & { stationId: string };
export type Till = StationCaller & { device: BoundDevice };

type Found = Employee & Pick<Caller, 'mustChangePassword' | 'steppedDown' | 'device'> & { stale: boolean };

const BOUND_DEVICE = `(
  select json_build_object('id', device.id, 'name', device.name, 'receiptPrefix', receipt_prefix, 'stationId', station.id,
    'timeZone', time_zone, 'boundAt', bound_at, 'revoked', revoked_at is not null)
  from station where station.id = device.station_id)`;

const findDevice = statement<{ id: string }, { device: BoundDevice }>(
  'bound device',
  `select ${BOUND_DEVICE} as device from device where id = $id`
);

export const boundDevice = async (db: Queryable, id: string): Promise<BoundDevice> => only(await findDevice(db, { id })).device;

const find = statement<{ tokenHash: string; keyHash: string }, Found>(
  'identify',
  `select employee.id, employee.station_id as "stationId", display_name as "displayName", role, pin_hash as "pinHash", active,
     must_change_password as "mustChangePassword", stepped_down as "steppedDown",
     ${BOUND_DEVICE} as device,
     least(expires_at - ${TOKEN_LIFE}, last_contact_at) < now() - interval '1 minute' as stale
   from token
   join employee on employee.id = token.employee_id and active
   left join device on key_hash = $keyHash
   where hash = $tokenHash and expires_at > now()`
);

/** It skips a row that is being written, so a request never waits for it. */
const noteContact = statement<{ tokenHash: string; keyHash: string }>(
  'note contact',
  `with renewed as (
     update token set expires_at = now() + ${TOKEN_LIFE} where hash = (select hash from token where hash = $tokenHash for update skip locked)
   )
   update device set last_contact_at = now() where id = (select id from device where key_hash = $keyHash for no key update skip locked)`
);

/** Who sends a request, in one round trip. Once a minute, a second one renews the token and notes the till's contact. */
export async function identify(db: Database, token: string, deviceKey: string = ''): Promise<Caller | null> {
  const hashes = { tokenHash: digestOf(token), keyHash: digestOf(deviceKey) };
  const [found] = await find(db, hashes);
  if (!found) return null;
  const { stale, mustChangePassword, steppedDown, device, ...employee } = found;
  if (stale) await noteContact(db, hashes);
  const deviceRevoked = device?.revoked ?? deviceKey !== '';
  return {
    employee,
    actor: actorOf(employee),
    stationId: employee.stationId,
    tokenHash: hashes.tokenHash,
    mustChangePassword,
    steppedDown,
    device,
    deviceRevoked,
  };
}
