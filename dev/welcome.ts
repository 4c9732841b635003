import { LOGINS } from './logins';
import type { DevOptions } from './options';
import { COUPONS, CUSTOMERS } from './sample/codes';
import { GOODS } from './sample/goods';

function table(title: string, rows: string[][]): string {
  const width = (column: number): number => Math.max(...rows.map(row => row[column]?.length ?? 0));
  return [title, ...rows.map(row => `  ${row.map((cell, column) => cell.padEnd(width(column))).join('   ')}`.trimEnd())].join('\n');
}

/** What a newcomer needs for a first sale, with the till's address last, where the eye lands. */
export function welcome(running: DevOptions & { serverUrl: string; pumpsPageUrl: string; stationKey: string }): string {
  const { ports, address, serverUrl } = running;
  const scannable = [GOODS[0], GOODS.find(({ minimumAge }) => minimumAge)].flatMap(goods => (goods ? [[goods.barcode, goods.name]] : []));
  const parts = [
    table('Codes to type into the search field', [
      ...scannable,
      [CUSTOMERS.gold.cardCode, 'Gold customer, 0.10 off a litre'],
      [CUSTOMERS.saver.cardCode, 'Customer with 10,000 points'],
      [CUSTOMERS.client.cardCode, 'Client account'],
      [CUSTOMERS.courier.cardCode, 'Fleet account, 50 L of diesel a day'],
      [COUPONS.percent, 'Coupon, 10% off'],
      [COUPONS.expired, 'Expired coupon'],
    ]),
    table('Logins', [
      ['Employee ID', 'Password', 'PIN'],
      ...Object.values(LOGINS).map(login => [login.employeeId, login.password, login.pin]),
    ]),
    table('Addresses', [
      ['Server', `${serverUrl} (database ${running.database}; mail is printed here)`],
      ['Bridge', `${address}:${ports.bridge} (station key ${running.stationKey})`],
      ['Pumps', `${running.pumpsPageUrl} (lift a nozzle, stop early, stay silent, cut the link)`],
      ...(running.phone ? [['Phone', `http://${address}:${ports.till} (open it in a development build)`]] : []),
    ]),
    `Open the till at http://localhost:${ports.till} and sign in as ${LOGINS.admin.employeeId} to bind it. Ctrl-C ends everything.`,
  ];
  return `\n${parts.join('\n\n')}\n`;
}
