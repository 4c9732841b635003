import { nozzleIdOf } from '@pumpside/domain/catalogue';
import { percent, unitPrice } from '@pumpside/domain/money';
import { hashPin } from '@pumpside/domain/pin';
import { roleSchema } from '@pumpside/domain/staff';
import { hashPassword } from '@pumpside/server/auth/passwords';
import { addProducts } from '@pumpside/server/catalogue/addProducts';
import { transaction, type Database, type Transaction } from '@pumpside/server/database/connect';
import { nozzle } from '@pumpside/server/forecourt/schema';
import { employee } from '@pumpside/server/staff/schema';
import { station } from '@pumpside/server/stations/schema';
import { eq } from 'drizzle-orm';
import { LOGINS } from '../logins';
import { GRADES, SAMPLE_STATION } from './codes';
import { GOODS, goodsId } from './goods';
import { addSampleCustomers, addSamplePromotions } from './loyalty';

const stationId = SAMPLE_STATION.id;

async function addStaff(tx: Transaction): Promise<void> {
  const staff = roleSchema.options.map(async role => {
    const { employeeId: id, displayName, password, pin } = LOGINS[role];
    return {
      id,
      stationId,
      displayName,
      role,
      email: `${id}@harbour-road.example`,
      passwordHash: await hashPassword(password),
      pinHash: hashPin(pin, id),
    };
  });
  await tx.insert(employee).values(await Promise.all(staff));
}

async function addRange(tx: Transaction, pumps: number): Promise<void> {
  const grades = Object.values(GRADES);
  await addProducts(tx, { stationId, actor: null }, [
    ...grades.map(grade => ({ ...grade, kind: 'fuel' as const, price: unitPrice(grade.price) })),
    ...GOODS.map(({ price, taxRate, ...goods }) => ({
      ...goods,
      id: goodsId(goods.name),
      price: unitPrice(price),
      taxRate: taxRate === undefined ? null : percent(taxRate),
    })),
  ]);
  const pumpNos = Array.from({ length: pumps }, (_, index) => index + 1);
  await tx
    .insert(nozzle)
    .values(
      pumpNos.flatMap(pumpNo =>
        grades.map(({ id, nozzleNo }) => ({ stationId, id: nozzleIdOf(pumpNo, nozzleNo), pumpNo, nozzleNo, productId: id }))
      )
    );
}

export interface SampleOptions {
  controllerPort: number;
  controllerHost?: string;
  controllerKey?: string;
  pumps?: number;
  timeZone?: string;
}

/** Loads Harbour Road and resolves with true. If it is already there, only its controller's address and key are brought up to date. */
export function loadSampleStation(
  db: Database,
  {
    controllerPort,
    controllerHost = '127.0.0.1',
    controllerKey,
    pumps = SAMPLE_STATION.pumps,
    timeZone = SAMPLE_STATION.timeZone,
  }: SampleOptions
): Promise<boolean> {
  return transaction(db, async tx => {
    const controller = { controllerHost, controllerPort, controllerKey };
    const { rowCount } = await tx.update(station).set(controller).where(eq(station.id, stationId));
    if (rowCount) return false;

    const seller = {
      name: 'Harbour Road Service Station',
      address: '1 Harbour Road\nSampletown',
      taxNumber: 'IE0000000X',
      footer: 'Thank you. Drive safely.',
    };
    await tx.insert(station).values({ ...SAMPLE_STATION, ...controller, timeZone, taxRate: percent(SAMPLE_STATION.taxRate), seller });
    await addStaff(tx);
    await addRange(tx, pumps);
    await addSampleCustomers(tx, timeZone);
    await addSamplePromotions(tx);
    return true;
  });
}
