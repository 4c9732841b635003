import { issueToken } from '@pumpside/server/auth/tokens';
import { MIDDAY_ZONE } from '@/test/middayZone';
import { clientOf } from '@/test/server/client';
import { useServer } from '@/test/server/useServer';
import { LOGINS } from '../logins';
import { loadSampleStation } from '../sample/station';
import { loadHistory } from './loadHistory';

const server = useServer();

test('the history fills the reports, raises only the trouble that it means to, and leaves the sample balances alone', async () => {
  await loadSampleStation(server.db, { controllerPort: 7070, timeZone: MIDDAY_ZONE });
  const balances = () => server.query('select id, points_balance from customer union all select id, balance from account');
  const before = await balances();
  await loadHistory(server.db, 7);

  const admin = clientOf(server, await issueToken(server.db, LOGINS.admin.employeeId));
  const { by } = (await admin.get('/reports/takings?from=2000-01-01&to=2999-12-31')).body;
  expect([by.day.length, by.grade.length, by.method.length]).toEqual([8, 3, 3]);
  expect((await admin.get('/attention')).body.items.map(({ kind }) => kind)).toEqual(['accountOverdrawn', 'review', 'driveOff']);
  expect(await balances()).toEqual(expect.arrayContaining(before));
});
