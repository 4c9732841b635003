import { randomUUID } from 'node:crypto';
import { nozzleIdOf } from '@pumpside/domain/catalogue';
import { addToRange } from '@pumpside/server/catalogue/addProducts';
import { transaction } from '@pumpside/server/database/connect';
import { nozzle } from '@pumpside/server/forecourt/schema';
import { employee } from '@pumpside/server/staff/schema';
import { station } from '@pumpside/server/stations/schema';
import { eq } from 'drizzle-orm';
import type { RunningForecourt } from '@/dev/forecourt/startForecourt';
import { LOGINS } from '@/dev/logins';
import { GRADES, SAMPLE_STATION } from '@/dev/sample/codes';
import { GOODS, goodsId } from '@/dev/sample/goods';
import type { TestServer } from '../server/startServer';

/** Sells the sample range at the sample prices, with no discount rules. Its staff have the sample passwords and PINs. */
export async function addSisterStation(server: TestServer, { port, key, pumps }: RunningForecourt) {
  const stationId = `sister-${randomUUID().slice(0, 8)}`;
  const idHere = (employeeId: string) => `${employeeId}-${stationId}`;
  const grades = Object.values(GRADES);

  await transaction(server.db, async tx => {
    const [model] = await tx.select().from(station).where(eq(station.id, SAMPLE_STATION.id));
    const staff = await tx.select().from(employee).where(eq(employee.stationId, SAMPLE_STATION.id));
    await tx.insert(station).values({ ...model, id: stationId, name: 'Sister station', controllerPort: port, controllerKey: key });
    await tx.insert(employee).values(staff.map(row => ({ ...row, id: idHere(row.id), stationId, email: null })));
    await addToRange(tx, { stationId, actor: null }, [...grades, ...GOODS.map(goods => ({ ...goods, id: goodsId(goods.name) }))]);
    const nozzles = pumps.all.flatMap(({ pumpNo }) =>
      grades.map(({ id, nozzleNo }) => ({ stationId, id: nozzleIdOf(pumpNo, nozzleNo), pumpNo, nozzleNo, productId: id }))
    );
    await tx.insert(nozzle).values(nozzles);
  });

  const logins = Object.entries(LOGINS).map(([role, login]) => [role, { ...login, employeeId: idHere(login.employeeId) }]);
  return { id: stationId, logins: Object.fromEntries(logins) };
}
