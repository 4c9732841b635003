import type { InstalledNozzle } from '@pumpside/domain/link/commands';
import { z } from 'zod';
import type { NozzlePrice } from '../PumpDriver';
import { dataOf, gradesSchema, pumpNozzlesSchema, pumpsSchema, unitsSchema } from './packets';
import { PtsUnusable, type PtsClient } from './PtsClient';

/** The controller's pumps, nozzles and grades. */
export class PtsSetup {
  nozzles: (InstalledNozzle & { gradeId: number })[] = [];
  private grades: z.infer<typeof gradesSchema>['FuelGrades'] = [];

  constructor(private readonly client: PtsClient) {}

  async read(): Promise<void> {
    const get = async <Data>(Type: string, schema: z.ZodType<Data>): Promise<Data> =>
      dataOf(await this.client.send({ Type }, 'poll'), schema);
    const [units, { Pumps }, { FuelGrades }, { PumpNozzles }] = await Promise.all([
      get('GetMeasurementUnits', unitsSchema),
      get('GetPumpsConfiguration', pumpsSchema),
      get('GetFuelGradesConfiguration', gradesSchema),
      get('GetPumpNozzlesConfiguration', pumpNozzlesSchema),
    ]);
    if (units.Volume !== 'L') {
      this.nozzles = [];
      throw new PtsUnusable('The controller is set to gallons. Pumpside sells litres only.');
    }

    this.grades = FuelGrades;
    this.nozzles = PumpNozzles.filter(({ PumpId }) => Pumps.some(({ Id, Port }) => Id === PumpId && Port !== 0)).flatMap(pump =>
      pump.FuelGradeIds.flatMap((gradeId, index) => {
        const grade = FuelGrades.find(({ Id }) => Id === gradeId && Id !== 0);
        return grade ? [{ pumpNo: pump.PumpId, nozzleNo: index + 1, gradeId, grade: grade.Name, unitPrice: grade.Price }] : [];
      })
    );
  }

  /** The controller prices grades, not nozzles, and zeroes any grade that is left out. So all are read afresh, and all are sent. */
  async setPrices(prices: NozzlePrice[]): Promise<void> {
    await this.read();
    const gradeOf = ({ pumpNo, nozzleNo }: NozzlePrice): number | undefined =>
      this.nozzles.find(nozzle => nozzle.pumpNo === pumpNo && nozzle.nozzleNo === nozzleNo)?.gradeId;
    const grades = this.grades.map(grade => {
      const [first = grade.Price, ...others] = new Set(prices.filter(price => gradeOf(price) === grade.Id).map(price => price.unitPrice));
      return { ...grade, disputed: others.length > 0, wanted: others.length > 0 ? grade.Price : first };
    });

    if (grades.some(({ Price, wanted }) => Price !== wanted)) {
      const FuelGradesPrices = grades.map(({ Id, wanted }) => ({ FuelGradeId: Id, Price: wanted / 1000 }));
      dataOf(await this.client.send({ Type: 'SetFuelGradesPrices', Data: { FuelGradesPrices } }), z.unknown());
      await this.read();
    }
    const disputed = grades.find(grade => grade.disputed);
    if (disputed) throw new Error(`The nozzles of the controller's grade "${disputed.Name}" are mapped to fuels of different prices.`);
  }
}
