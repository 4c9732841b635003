import { byPlace, idOfPlace, type NozzlePlace } from '../catalogue';
import type { MeterReading } from '../delivery';
import { volumeUnderReview, type ReviewItem } from '../forecourt/review';
import { groupsOf } from '../groups';
import { centilitres, sumBy } from '../money';
import { lineNet } from '../pricing/lines';
import { fuelLineOf, type Sale } from '../sale/sale';
import type { FuelTotals, MeterCheck, ShiftTotals } from './report';
import { isWrittenOffWhole } from './returns';

interface FuelRecords {
  /** None of them voided: a void's fuel is in the sale that rang it up again or wrote it off. */
  sales: readonly Sale[];
  reviews: readonly ReviewItem[];
}

export interface Meters {
  opening: readonly MeterReading[];
  closing: readonly MeterReading[];
  sharedPumps: readonly number[];
  /** Deliveries that were pumped before this shift, and were then still unsettled or under review. */
  earlierDeliveryIds: readonly string[];
}

type Fill = NozzlePlace & Record<keyof FuelTotals | 'volumeUnderReview', number> & { deliveryId: string };

const NO_FUEL = { volume: 0, amount: 0, volumeWrittenOff: 0, volumeUnderReview: 0 };

function soldFills(sales: readonly Sale[]): (Fill & { productId: string; name: string })[] {
  return sales.flatMap(sale => {
    const line = fuelLineOf(sale);
    if (!line || !sale.fueling) return [];
    // The meter that moved is that of the nozzle that delivered, which may not be the one that was authorized.
    const { pumpNo, nozzleNo } = sale.fueling.delivery ?? sale.fueling;
    const figures = isWrittenOffWhole(sale) ? { volumeWrittenOff: line.quantity } : { volume: line.quantity, amount: lineNet(line) };
    return {
      ...NO_FUEL,
      ...figures,
      pumpNo,
      nozzleNo,
      deliveryId: sale.fueling.authorizationId,
      productId: line.productId,
      name: line.name,
    };
  });
}

function allFills({ sales, reviews }: FuelRecords): Fill[] {
  const underReview = reviews.map(item => {
    const { id, pumpNo, nozzleNo } = item.delivery;
    return { ...NO_FUEL, volumeUnderReview: volumeUnderReview(item), pumpNo, nozzleNo, deliveryId: id };
  });
  return [...soldFills(sales), ...underReview.filter(fill => fill.volumeUnderReview !== 0)];
}

const fuelOf = (fills: readonly Fill[]): FuelTotals => ({
  volume: centilitres(sumBy(fills, fill => fill.volume)),
  amount: sumBy(fills, fill => fill.amount),
  volumeWrittenOff: centilitres(sumBy(fills, fill => fill.volumeWrittenOff)),
});

const byNozzle = <Item extends NozzlePlace>(items: readonly Item[]): [Item, ...Item[]][] =>
  groupsOf(items, idOfPlace).sort(([a], [b]) => byPlace(a, b));

export function fuelTotals(records: FuelRecords): Pick<ShiftTotals, 'grades' | 'nozzles'> {
  return {
    grades: groupsOf(soldFills(records.sales), fill => fill.productId)
      .map(fills => ({ productId: fills[0].productId, name: fills[0].name, ...fuelOf(fills) }))
      .sort((a, b) => b.volume - a.volume || (a.productId < b.productId ? -1 : 1)),
    nozzles: byNozzle(allFills(records)).map(fills => ({
      pumpNo: fills[0].pumpNo,
      nozzleNo: fills[0].nozzleNo,
      ...fuelOf(fills),
      volumeUnderReview: sumBy(fills, fill => fill.volumeUnderReview),
    })),
  };
}

/** Each nozzle's meter against the litres in this till's records. */
export function meterChecks(records: FuelRecords, meters: Meters): MeterCheck[] {
  const fills = allFills(records);
  const fillsAt = new Map(byNozzle(fills).map(group => [idOfPlace(group[0]), group]));
  const earlier = new Set(meters.earlierDeliveryIds);
  const pumped = (some: readonly Fill[]): number => sumBy(some, fill => fill.volume + fill.volumeWrittenOff + fill.volumeUnderReview);

  return byNozzle<NozzlePlace>([...meters.opening, ...meters.closing, ...fills]).map(([place]) => {
    const readingIn = (readings: readonly MeterReading[]): MeterCheck['opening'] =>
      readings.find(reading => idOfPlace(reading) === idOfPlace(place))?.volume ?? null;
    const [opening, closing] = [readingIn(meters.opening), readingIn(meters.closing)];
    const own = fillsAt.get(idOfPlace(place)) ?? [];
    const carriedOver = pumped(own.filter(fill => earlier.has(fill.deliveryId)));
    const recorded = pumped(own) - carriedOver;
    return {
      pumpNo: place.pumpNo,
      nozzleNo: place.nozzleNo,
      opening,
      closing,
      recorded,
      carriedOver,
      difference: opening === null || closing === null ? null : closing - opening - recorded,
      shared: meters.sharedPumps.includes(place.pumpNo),
    };
  });
}
