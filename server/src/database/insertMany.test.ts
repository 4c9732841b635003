import { addCustomer } from '@/test/server/builders';
import { useServer } from '@/test/server/useServer';
import { addCustomers } from '../customers/addCustomers';
import { transaction } from './connect';

const server = useServer({ DATABASE_POOL_SIZE: '1' });

test('a large insert into a table that was small does not read the table again for each row', async () => {
  await addCustomer(server);
  await server.query('analyze customer');
  for (let count = 0; count < 10; count += 1) await addCustomer(server);

  const { rows } = await transaction(server.db, async tx => {
    await addCustomers(tx, Array(3000).fill({ name: 'Test Customer' }));
    return tx.$client.query(`select n_tup_ins, seq_tup_read from pg_stat_xact_user_tables where relname = 'customer'`);
  });
  expect(rows[0].n_tup_ins).toBeGreaterThanOrEqual(3000);
  expect(rows[0].seq_tup_read).toBeLessThan(3000);
});
