import { closeItem } from '@pumpside/server/attention/closeItem';
import { pageOfAttention, STATES } from '@pumpside/server/attention/queries';
import { LOGINS } from '../../dev/logins';
import { SAMPLE_STATION } from '../../dev/sample/codes';
import type { TestServer } from '../server/startServer';

const ADMIN = { stationId: SAMPLE_STATION.id, actor: { id: LOGINS.admin.employeeId, name: LOGINS.admin.displayName } };

/** What the sample station's administrator finds under Needs attention. */
export const needingAttention = async ({ db }: TestServer) => (await pageOfAttention(db, SAMPLE_STATION.id, STATES.open, {})).items;

export const dealWith = ({ db }: TestServer, { id }) => closeItem(db, ADMIN, id, 'Seen to');
