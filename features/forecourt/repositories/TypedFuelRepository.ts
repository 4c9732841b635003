import { nozzleIdOf, type NozzlePlace } from '@pumpside/domain/catalogue';
import { centilitres, type Centilitres } from '@pumpside/domain/money';
import type { Transaction } from '@/shared/database/Database';
import { StoredValue } from '@/shared/database/StoredValue';

const typedAt = ({ pumpNo, nozzleNo }: NozzlePlace): StoredValue<number> =>
  new StoredValue(`forecourt.typed.${nozzleIdOf(pumpNo, nozzleNo)}`, 0);

/** The litres that supervisors typed for each nozzle, which the controller may yet report as nobody's. */
export const TypedFuelRepository = {
  async add(tx: Transaction, place: NozzlePlace, volume: Centilitres): Promise<void> {
    await typedAt(place).update(tx, typed => typed + volume);
  },

  /** Removes as much as there is, up to `most`, and resolves with that. */
  async take(tx: Transaction, place: NozzlePlace, most: number): Promise<Centilitres> {
    const typed = await typedAt(place).get(tx);
    const taken = Math.min(typed, most);
    if (taken > 0) await typedAt(place).set(tx, typed - taken);
    return centilitres(taken);
  },
};
