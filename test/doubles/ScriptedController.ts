import { randomUUID } from 'node:crypto';
import { nozzleIdOf, placeOf } from '@pumpside/domain/catalogue';
import { parseCents, parseLitres } from '@pumpside/domain/decimal';
import type { ControllerEvent, HeldDelivery, Preset, PumpView, Withdrawal } from '@pumpside/domain/link/controller';
import { MAX_UNPAID_FILLS } from '@pumpside/domain/link/controller';
import { amountOf, centilitres, cents, unitPrice, volumeFor } from '@pumpside/domain/money';
import { Refusal } from '@pumpside/domain/refusal';
import EventEmitter from 'eventemitter3';
import { createStore } from 'zustand/vanilla';
import type { ControllerView, FuelController, HandOver } from '@/features/controller/services/FuelController';
import { ControllerUnreachable } from '@/features/controller/services/FuelController';

interface Run {
  nozzleId: string;
  preset: Preset;
  seq: number;
  outcome?: Withdrawal;
}

const NONE = { volume: centilitres(0), amount: cents(0) };

/** A FuelController with no bridge behind it: the test says what each pump does. Litres are text, such as `'31.50'`. */
export class ScriptedController implements FuelController {
  readonly store;
  /** Every authorization that armed a pump, oldest first. */
  readonly authorizations: Run[] = [];
  readonly settled: string[] = [];
  /** Set it to the till's device once that is bound. */
  till = { id: 'this-till', name: 'Till 1' };
  handOver: HandOver | null = null;
  private readonly events = new EventEmitter<{ event: [ControllerEvent] }>();
  private readonly unsettled = new Map<string, ControllerEvent>();
  private readonly barred = new Set<string>();
  private readonly meters = new Map<string, number>();

  constructor(
    private readonly clock = { now: () => new Date().toISOString() },
    pumpCount = 8
  ) {
    const pumpNos = Array.from({ length: pumpCount }, (_, index) => index + 1);
    const pumps = Object.fromEntries(
      pumpNos.map(pumpNo => [pumpNo, { pumpNo, online: true, liftedNozzleNo: null, fill: null, deliveries: [] }])
    );
    this.store = createStore<ControllerView>(() => ({ link: 'connected', pumps }));
    for (const pumpNo of pumpNos) for (const nozzleNo of [1, 2, 3]) this.meters.set(nozzleIdOf(pumpNo, nozzleNo), 0);
  }

  /** While the link is down nothing is heard. Connecting replays the latest event of all that is unsettled. */
  setLink(link: ControllerView['link']) {
    this.store.setState({ link });
    for (const event of this.unsettled.values()) this.emit(event);
  }

  /** Sends any event as it is, such as one that was sent before. */
  emit(event: ControllerEvent) {
    if (this.store.getState().link === 'connected') this.events.emit('event', event);
    return event;
  }

  setPump(pumpNo: number, change: Partial<PumpView>) {
    this.store.setState(({ pumps }) => ({ pumps: { ...pumps, [pumpNo]: { ...this.pump(pumpNo), ...change } } }));
  }

  lift(pumpNo: number, nozzleNo: number | null) {
    this.setPump(pumpNo, { liftedNozzleNo: nozzleNo });
  }

  begin(pumpNo: number) {
    return this.report(this.runAt(pumpNo), { event: 'started' }, 'fueling');
  }

  progress(pumpNo: number, litres: string) {
    const run = this.runAt(pumpNo);
    return this.report(run, { event: 'progress', ...figuresOf(run.preset, litres) }, 'fueling');
  }

  fail(pumpNo: number, reason: 'timeout' | 'pumpFault' = 'pumpFault') {
    return this.report(this.runAt(pumpNo), { event: 'error', reason }, 'error');
  }

  /** Without litres the pump stops on its preset. `amount` makes its display disagree with the arithmetic. */
  finish(pumpNo: number, litres?: string, { amount }: { amount?: string } = {}) {
    const run = this.runAt(pumpNo);
    const { authorizationId: id, mode, unitPrice } = run.preset;
    const figures = { ...figuresOf(run.preset, litres), ...(amount && { amount: parseCents(amount)! }) };
    const delivery = { id, ...placeOf(run.nozzleId), ...figures, unitPrice, finishedAt: this.clock.now() };
    run.outcome = { outcome: 'delivered', delivery };
    this.setPump(pumpNo, { fill: null, liftedNozzleNo: null });
    return this.announce(this.hold({ delivery, origin: mode === 'fill' ? 'fillUp' : 'prepaid', owner: this.owner() }), run.seq + 1);
  }

  /** A delivery that is another till's unpaid fill-up, or nobody's. */
  deliverForOthers(nozzleId: string, litres: string, owner: HeldDelivery['owner'] = null, price = unitPrice(1799)) {
    const volume = parseLitres(litres)!;
    const delivery = {
      id: randomUUID(),
      ...placeOf(nozzleId),
      volume,
      amount: amountOf(volume, price),
      unitPrice: price,
      finishedAt: this.clock.now(),
    };
    return this.hold({ delivery, origin: owner ? 'fillUp' : 'unauthorized', owner }).delivery;
  }

  async authorize(nozzleId: string, preset: Preset) {
    this.requireLink();
    const { pumpNo } = placeOf(nozzleId);
    const { online, fill, deliveries } = this.pump(pumpNo);
    const refusal = (code: string) => new Refusal(`controller:refusal.${code}`, { pump: pumpNo });
    if (this.barred.has(preset.authorizationId)) throw refusal('withdrawn');
    if (this.runOf(preset.authorizationId)) return;
    if (!online) throw refusal('pumpOffline');
    if (fill) throw refusal(fill.state === 'error' ? 'pumpInError' : 'pumpBusy');
    if (deliveries.filter(({ origin }) => origin === 'fillUp').length >= MAX_UNPAID_FILLS) throw refusal('tooManyUnpaid');
    const run = { nozzleId, preset, seq: 0 };
    this.authorizations.push(run);
    this.report(run, { event: 'authorized' }, 'authorized');
  }

  async release(nozzleId: string, authorizationId: string) {
    this.requireLink();
    const { pumpNo } = placeOf(nozzleId);
    if (this.pump(pumpNo).fill?.authorizationId !== authorizationId) return;
    this.unsettled.delete(authorizationId);
    this.setPump(pumpNo, { fill: null });
  }

  async withdraw(nozzleId: string, authorizationId: string, { timedOut }: { timedOut: boolean }): Promise<Withdrawal> {
    this.requireLink();
    const run = this.runOf(authorizationId);
    if (run?.outcome) return run.outcome;
    const { pumpNo, online, fill } = this.pump(placeOf(nozzleId).pumpNo);
    if (run && fill?.state === 'fueling') return { outcome: 'flowing' };
    this.barred.add(authorizationId);
    if (!run) return { outcome: 'neverSeen' };
    if (timedOut && fill?.state === 'authorized') this.fail(pumpNo, 'timeout');
    if (!online || !fill || fill.volume > 0) return { outcome: 'unknown' };
    if (!timedOut && fill.state !== 'error') await this.release(nozzleId, authorizationId);
    return (run.outcome = { outcome: 'nothingFlowed' });
  }

  async stopPump(pumpNo: number) {
    this.requireLink();
    const { fill } = this.pump(pumpNo);
    if (fill && fill.state !== 'error') this.finish(pumpNo, (fill.volume / 100).toFixed(2));
  }

  async stopAll() {
    for (const { pumpNo } of Object.values(this.store.getState().pumps)) await this.stopPump(pumpNo);
  }

  async settle(deliveryId: string) {
    this.requireLink();
    const held = this.heldOf(deliveryId);
    if (held?.owner?.id !== this.till.id) return;
    this.settled.push(deliveryId);
    this.unsettled.delete(deliveryId);
    const { pumpNo, deliveries } = this.pump(held.delivery.pumpNo);
    this.setPump(pumpNo, { deliveries: deliveries.filter(other => other !== held) });
  }

  async claim(deliveryId: string, { override }: { override: boolean }) {
    this.requireLink();
    const held = this.heldOf(deliveryId);
    if (!held) throw new Refusal('controller:refusal.deliveryGone');
    if (held.owner && !held.owner.connected && !override) throw new Refusal('controller:refusal.ownerSilent', { till: held.owner.name });
    const { pumpNo, deliveries } = this.pump(held.delivery.pumpNo);
    this.setPump(pumpNo, { deliveries: deliveries.map(other => (other === held ? { ...held, owner: this.owner() } : other)) });
    this.announce(held, 1);
  }

  async readMeters() {
    this.requireLink();
    return [...this.meters].map(([nozzleId, volume]) => ({ ...placeOf(nozzleId), volume: centilitres(volume) }));
  }

  subscribe(handler: (event: ControllerEvent) => void) {
    this.events.on('event', handler);
    return () => void this.events.off('event', handler);
  }

  onHandOver(handler: HandOver) {
    this.handOver = handler;
    return () => void (this.handOver = null);
  }

  private report(run: Run, what: object, state: 'authorized' | 'fueling' | 'error') {
    const {
      nozzleId,
      preset: { authorizationId },
    } = run;
    const { pumpNo, nozzleNo } = placeOf(nozzleId);
    const { volume, amount } = { ...NONE, ...this.pump(pumpNo).fill, ...what };
    const event = { nozzleId, authorizationId, seq: ++run.seq, volume, amount, at: this.clock.now(), ...what } as ControllerEvent;
    this.setPump(pumpNo, { fill: { authorizationId, owner: this.owner(), nozzleNo, state, volume, amount } });
    this.unsettled.set(authorizationId, event);
    return this.emit(event);
  }

  private hold(held: HeldDelivery) {
    const { pumpNo, nozzleNo, volume } = held.delivery;
    const nozzleId = nozzleIdOf(pumpNo, nozzleNo);
    this.meters.set(nozzleId, (this.meters.get(nozzleId) ?? 0) + volume);
    this.setPump(pumpNo, { deliveries: [...this.pump(pumpNo).deliveries, held] });
    return held;
  }

  private announce({ delivery, origin }: HeldDelivery, seq: number) {
    const { id, pumpNo, nozzleNo, volume, amount, finishedAt: at } = delivery;
    const event = {
      event: 'finished',
      nozzleId: nozzleIdOf(pumpNo, nozzleNo),
      authorizationId: id,
      seq,
      volume,
      amount,
      at,
      delivery,
      origin,
    } as const;
    this.unsettled.set(id, event);
    return this.emit(event);
  }

  private owner = () => ({ id: this.till.id, name: this.till.name, connected: true });
  private pump = (pumpNo: number) => this.store.getState().pumps[pumpNo]!;
  private runOf = (id: string) => this.authorizations.find(({ preset }) => preset.authorizationId === id);
  private heldOf = (id: string) =>
    Object.values(this.store.getState().pumps)
      .flatMap(pump => pump.deliveries)
      .find(({ delivery }) => delivery.id === id);

  private runAt(pumpNo: number) {
    const run = this.authorizations.findLast(({ nozzleId }) => placeOf(nozzleId).pumpNo === pumpNo);
    if (!run) throw new Error(`Pump ${pumpNo} was never authorized.`);
    return run;
  }

  private requireLink() {
    if (this.store.getState().link !== 'connected') throw new ControllerUnreachable();
  }
}

function figuresOf({ mode, value, unitPrice }: Preset, litres?: string) {
  if (litres === undefined && mode === 'amount') return { volume: volumeFor(cents(value!), unitPrice), amount: cents(value!) };
  const volume = litres === undefined ? centilitres(value ?? 0) : parseLitres(litres)!;
  return { volume, amount: amountOf(volume, unitPrice) };
}
