import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { Client } from 'pg';

/** Stands between a server and its PostgreSQL, to count round trips and to cut the connection at a chosen one. */
export async function startDatabaseProxy(databaseUrl: string) {
  const { host, port } = new Client({ connectionString: databaseUrl });
  let roundTrips = 0;
  let plan = null;

  const proxy = createServer({ noDelay: true }, client => {
    const database = connect(host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port, noDelay: true });
    const cut = () => [client, database].forEach(socket => socket.destroy());
    let asking = false;
    let losing = null;
    client.on('data', bytes => {
      if (!asking) losing = (roundTrips += 1) === plan?.at ? plan.lose : null;
      asking = true;
      if (losing === 'query') cut();
      else database.write(bytes);
    });
    database.on('data', bytes => {
      asking = false;
      if (losing === 'answer') cut();
      else client.write(bytes);
    });
    for (const socket of [client, database]) socket.on('error', cut).on('close', cut);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.address().port}`;
  url.searchParams.delete('host');
  return {
    url: url.href,
    async roundTripsOf(work: () => Promise<unknown>) {
      const before = roundTrips;
      await work();
      return roundTrips - before;
    },
    /** Loses the query, or only the answer, of the nth round trip from now. */
    cutAt: (nth: number, lose: 'query' | 'answer') => void (plan = { at: roundTrips + nth, lose }),
    close: () => new Promise(resolve => proxy.close(resolve)),
  };
}
