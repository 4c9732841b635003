import type { Meters } from '@pumpside/domain/counter/fuelTotals';
import type { MeterReading } from '@pumpside/domain/delivery';
import type { PumpView } from '@pumpside/domain/link/controller';
import type { Sale } from '@pumpside/domain/sale/sale';
import type { ControllerView, FuelController } from '@/features/controller/services/FuelController';
import type { ReviewList } from '@/features/forecourt/services/ReviewList';
import type { SaleBook } from '@/features/sales/services/SaleBook';
import type { ShiftService } from '@/features/shifts/services/ShiftService';
import type { SessionService } from '@/features/sign-in/services/SessionService';
import type { Cancel } from '@/shared/platform/Clock';
import type { Core } from '@/shared/platform/Core';
import { meterNotes, NO_METER_NOTES, type MeterNotes } from '../repositories/shiftValues';

const PATIENCE_MS = 3000;

interface Deps extends Pick<Core, 'db' | 'clock' | 'log'> {
  controller: FuelController;
  session: SessionService;
  shifts: ShiftService;
  saleBook: SaleBook;
  reviews: ReviewList;
}

/** Gathers, in the background, what a report needs to hold the pumps' meters against a shift's litres. */
export class MeterWatch {
  private notes = NO_METER_NOTES;
  private cancels: Cancel[] = [];

  constructor(private readonly deps: Deps) {}

  async load(): Promise<void> {
    this.notes = await this.deps.db.read(reader => meterNotes.get(reader));
  }

  start(): void {
    const { shifts, controller, saleBook, reviews } = this.deps;
    const noteFuel = (sales: readonly Sale[]): void =>
      this.notePumps(
        'usedPumps',
        sales.flatMap(({ fueling }) => (fueling?.delivery || fueling?.typedBy ? fueling.pumpNo : []))
      );
    saleBook.events.on('settled', sale => noteFuel([sale]));
    this.cancels = [
      shifts.store.subscribe(() => this.followShift()),
      controller.store.subscribe((view, before) => this.watchPumps(view, before)),
      saleBook.store.subscribe(({ open }) => noteFuel(open)),
      reviews.store.subscribe(({ open }) =>
        this.notePumps(
          'usedPumps',
          open.flatMap(item => (item.shiftId === this.notes.shiftId ? item.delivery.pumpNo : []))
        )
      ),
    ];
    this.followShift();
  }

  stop(): void {
    for (const cancel of this.cancels) cancel();
  }

  /** With the controller down or slow there are no closing readings, and the report says so. */
  async readNow(): Promise<Meters> {
    const closing = await this.readMeters();
    return { ...(this.inShift ? this.notes : NO_METER_NOTES), closing };
  }

  private get inShift(): boolean {
    return this.notes.shiftId === this.deps.shifts.store.getState().shift?.id;
  }

  private followShift(): void {
    const shiftId = this.deps.shifts.store.getState().shift?.id;
    if (!shiftId || this.inShift) return;
    const earlierDeliveryIds = this.deps.reviews.store.getState().open.map(({ delivery }) => delivery.id);
    this.save({ ...NO_METER_NOTES, shiftId, earlierDeliveryIds });
    void this.readOpening();
  }

  /** A pump that was out of reach when the shift opened is read when it comes back, unless it has been used by then. */
  private async readOpening(): Promise<void> {
    const { shiftId } = this.notes;
    const readings = await this.readMeters();
    // Fills that were replayed as the link came up are ahead in the queue, and count as use.
    await this.deps.db.read(async () => undefined);
    const fresh = readings.filter(({ pumpNo }) => this.awaitsOpening(pumpNo));
    if (fresh.length === 0 || this.notes.shiftId !== shiftId) return;
    // A fill that waits at the bridge is already on the meter, and may yet be taken over in this shift.
    const { pumps } = this.deps.controller.store.getState();
    const waiting = fresh.flatMap(({ pumpNo }) => pumps[pumpNo]?.deliveries ?? []).map(({ delivery }) => delivery.id);
    const { opening, earlierDeliveryIds } = this.notes;
    this.save({ ...this.notes, opening: [...opening, ...fresh], earlierDeliveryIds: [...new Set([...earlierDeliveryIds, ...waiting])] });
  }

  private awaitsOpening(pumpNo: number): boolean {
    return this.inShift && !this.notes.usedPumps.includes(pumpNo) && !this.notes.opening.some(reading => reading.pumpNo === pumpNo);
  }

  private watchPumps({ link, pumps }: ControllerView, before: ControllerView): void {
    if (link !== 'connected') return;
    const known = before.link === 'connected' ? before.pumps : {};
    const changed = Object.values(pumps).filter(pump => pump !== known[pump.pumpNo]);
    const tillId = this.deps.session.store.getState().device?.id;
    const usedByOthers = ({ fill, deliveries }: PumpView): boolean =>
      [fill, ...deliveries].some(use => use?.owner && use.owner.id !== tillId);
    this.notePumps(
      'sharedPumps',
      changed.filter(usedByOthers).map(({ pumpNo }) => pumpNo)
    );
    if (changed.some(({ pumpNo, online }) => online && !known[pumpNo]?.online && this.awaitsOpening(pumpNo))) void this.readOpening();
  }

  private notePumps(list: 'usedPumps' | 'sharedPumps', pumpNos: number[]): void {
    if (!this.inShift || pumpNos.every(pumpNo => this.notes[list].includes(pumpNo))) return;
    this.save({ ...this.notes, [list]: [...new Set([...this.notes[list], ...pumpNos])] });
  }

  private save(notes: MeterNotes): void {
    const { db, log } = this.deps;
    this.notes = notes;
    db.write(tx => meterNotes.set(tx, notes)).catch((error: unknown) => log.warn('The meter readings were not stored', error));
  }

  private readMeters(): Promise<MeterReading[]> {
    const { controller, clock } = this.deps;
    if (controller.store.getState().link !== 'connected') return Promise.resolve([]);
    return new Promise(resolve => {
      const cancel = clock.after(PATIENCE_MS, () => resolve([]));
      void controller
        .readMeters()
        .then(resolve, () => resolve([]))
        .finally(cancel);
    });
  }
}
