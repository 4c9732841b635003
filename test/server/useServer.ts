import { startServer, type TestServer } from './startServer';

const UNBALANCED = `
  select id, points_balance as balance, revision from customer
  where (points_balance, revision) <> (select coalesce(sum(points), 0), count(*) from points_entry where customer_id = customer.id)
  union all
  select id, balance, revision from account
  where (balance, revision) <> (select coalesce(sum(amount), 0), count(*) from account_entry where account_id = account.id)
  union all
  select account_id, volume, 0 from account_day
  full join (select account_id, day, sum(volume) from account_entry where volume <> 0 group by 1, 2) as ledger using (account_id, day)
  where volume is distinct from sum`;

/** One server and database for a test file, filled in before its first test. After each test, every balance must equal its ledger. */
export function useServer(...options: Parameters<typeof startServer>): TestServer {
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startServer(...options)));
  afterEach(async () => expect(await server.query(UNBALANCED)).toEqual([]));
  afterAll(() => server.close?.());
  return server;
}
