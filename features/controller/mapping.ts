import { byPlace, idOfPlace, nozzleIdOf, placeOf, type NozzleMapping, type NozzlePlace, type Product } from '@pumpside/domain/catalogue';
import { searchKey } from '@pumpside/domain/codes';
import type { InstalledNozzle } from '@pumpside/domain/link/commands';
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

const productsOf = (nozzles: NozzleMapping[]): MappingEdits => Object.fromEntries(nozzles.map(({ id, productId }) => [id, productId]));

/** A delivery counts until it is settled, since a till that takes it over finds its fuel by its nozzle. */
export function busyNozzleIds(pumps: Readonly<Record<number, PumpView>>): string[] {
  return Object.values(pumps).flatMap(({ pumpNo, fill, deliveries }) => [
    ...(fill ? [nozzleIdOf(pumpNo, fill.nozzleNo)] : []),
    ...deliveries.flatMap(({ delivery }) => (delivery.volume > 0 ? idOfPlace(delivery) : [])),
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
      return fuel && !rival ? [[idOfPlace(nozzle), fuel.id]] : [];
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
  const grades = Object.fromEntries(installed.map(nozzle => [idOfPlace(nozzle), nozzle.grade]));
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
