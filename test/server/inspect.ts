import type { TestServer } from './startServer';

/** Reads what the server has stored. */
export function inspect(server: TestServer) {
  const first = async (text: string, ...values: unknown[]) => Object.values((await server.query(text, ...values))[0] ?? {})[0];
  return {
    points: ({ id }) => first('select points_balance from customer where id = $1', id),
    balance: ({ id }) => first('select balance from account where id = $1', id),
    couponUser: ({ code }) => first('select used_by_sale_id from coupon where code = $1', code),
    sales: till => server.query('select * from sale where device_id = $1 order by receipt_number', till.id),
    disputes: till => server.query('select * from dispute where device_id = $1 order by raised_at', till.id),
    openFlags: till => server.query('select kind, details from flag where device_id = $1 and resolved_at is null order by id', till.id),
  };
}

export const refused = (status: number, code: string, details?: object) => ({ status, body: { code, ...(details && { details }) } });
