import { nozzleIdOf, type NozzleMapping, type Product } from '@pumpside/domain/catalogue';
import { searchKey } from '@pumpside/domain/codes';
import { placeOf, type InstalledNozzle, type NozzlePlace } from '@pumpside/domain/link/commands';
import type { PumpView } from '@pumpside/domain/link/controller';

/** The fuel chosen for some nozzles, by nozzle id. Null takes a nozzle off sale. */
export type MappingEdits = Readonly<Record<string, string | null>>;

export interface PlannedNozzle extends NozzlePlace {
  id: string;
  productId: string | null;
  /** The controller's name for its fuel, if the controller has the nozzle. */
  grade: string | null;
  changed: boolean;
  /** It is on sale and in use, so it cannot be changed now. */
  locked: boolean;
}

const byPlace = (a: NozzlePlace, b: NozzlePlace): number => a.pumpNo - b.pumpNo || a.nozzleNo - b.nozzleNo;
const idOf = ({ pumpNo, nozzleNo }: NozzlePlace): string => nozzleIdOf(pumpNo, nozzleNo);
const productsOf = (nozzles: NozzleMapping[]): MappingEdits => Object.fromEntries(nozzles.map(({ id, productId }) => [id, productId]));

/** A delivery counts until it is settled, since a till that takes it over finds its fuel by its nozzle. */
export function busyNozzleIds(pumps: Readonly<Record<number, PumpView>>): string[] {
  return Object.values(pumps).flatMap(({ pumpNo, fill, deliveries }) => [
    ...(fill ? [nozzleIdOf(pumpNo, fill.nozzleNo)] : []),
    ...deliveries.flatMap(({ delivery }) => (delivery.volume > 0 ? idOf(delivery) : [])),
  ]);
}

export function changedNozzleIds(nozzles: NozzleMapping[], edits: MappingEdits): string[] {
  const saved = productsOf(nozzles);
  return Object.keys(edits).filter(id => edits[id] !== (saved[id] ?? null));
}

export function withEdits(nozzles: NozzleMapping[], edits: MappingEdits): NozzleMapping[] {
  return Object.entries({ ...productsOf(nozzles), ...edits })
    .flatMap(([id, productId]) => (productId === null ? [] : [{ id, ...placeOf(id), productId }]))
    .sort(byPlace);
}

/** Matches the controller's grades to fuels by their whole name. A near match is not guessed at: it could sell diesel as petrol. */
export function suggestMapping(installed: InstalledNozzle[], fuels: Product[]): MappingEdits {
  return Object.fromEntries(
    installed.flatMap(nozzle => {
      const isNamed = (name: string | null): boolean => name !== null && searchKey(name) === searchKey(nozzle.grade);
      const [fuel, rival] = fuels.filter(({ active, name, shortName }) => active && (isNamed(name) || isNamed(shortName)));
      return fuel && !rival ? [[idOf(nozzle), fuel.id]] : [];
    })
  );
}

interface Sources {
  nozzles: NozzleMapping[];
  installed: InstalledNozzle[];
  edits: MappingEdits;
  busy: string[];
}

/** Every nozzle that is on sale, that the controller has or that has been added, as it would be after saving. */
export function planNozzles({ nozzles, installed, edits, busy }: Sources): PlannedNozzle[] {
  const saved = productsOf(nozzles);
  const chosen = { ...saved, ...edits };
  const grades = Object.fromEntries(installed.map(nozzle => [idOf(nozzle), nozzle.grade]));
  const changed = new Set(changedNozzleIds(nozzles, edits));
  return Object.keys({ ...chosen, ...grades })
    .map(id => ({
      id,
      ...placeOf(id),
      productId: chosen[id] ?? null,
      grade: grades[id] ?? null,
      changed: changed.has(id),
      locked: id in saved && busy.includes(id),
    }))
    .sort(byPlace);
}

/** Groups in the order in which each key first appears. */
export function groupedBy<Key>(nozzles: PlannedNozzle[], keyOf: (nozzle: PlannedNozzle) => Key): [Key, PlannedNozzle[]][] {
  return [...new Set(nozzles.map(keyOf))].map(key => [key, nozzles.filter(nozzle => keyOf(nozzle) === key)]);
}
