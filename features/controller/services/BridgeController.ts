import { placeOf } from '@pumpside/domain/catalogue';
import type { MeterReading } from '@pumpside/domain/delivery';
import type { ControllerEvent, Preset, PumpView, Withdrawal } from '@pumpside/domain/link/controller';
import type { BridgeMessage } from '@pumpside/domain/link/messages';
import { replaceEqualDeep } from '@tanstack/query-core';
import EventEmitter from 'eventemitter3';
import { createStore } from 'zustand/vanilla';
import type { Cancel } from '@/shared/platform/Clock';
import type { Core } from '@/shared/platform/Core';
import type { BridgeLink, LinkStatus } from './BridgeLink';
import type { ControllerView, FuelController, HandOver } from './FuelController';

const LINK_DOWN: Record<Exclude<LinkStatus, 'connected'>, ControllerView['link']> = {
  notSetUp: 'notSetUp',
  noKey: 'notSetUp',
  connecting: 'connecting',
  keyRefused: 'keyRefused',
  unreachable: 'unreachable',
  notABridge: 'unreachable',
  otherVersion: 'unreachable',
};

/** The pumps, by way of the station's bridge. */
export class BridgeController implements FuelController {
  readonly store = createStore<ControllerView>(() => ({ link: 'notSetUp', pumps: {} }));
  private readonly events = new EventEmitter<{ event: [ControllerEvent] }>();
  private handOver: HandOver | null = null;
  /** A replay may span frames. It is held back until it is whole, so that whoever hears it can already answer. */
  private replay: BridgeMessage[] = [];

  constructor(private readonly deps: Pick<Core, 'log'> & { bridgeLink: BridgeLink }) {
    const { events, store } = deps.bridgeLink;
    events.on('received', messages => this.receive(messages));
    events.on('ended', () => (this.replay = []));
    store.subscribe(({ status }) => status !== 'connected' && this.store.setState({ link: LINK_DOWN[status] }));
  }

  async authorize(nozzleId: string, preset: Preset): Promise<void> {
    await this.deps.bridgeLink.request({ name: 'authorize', ...placeOf(nozzleId), preset });
  }

  async release(nozzleId: string, authorizationId: string): Promise<void> {
    await this.deps.bridgeLink.request({ name: 'release', pumpNo: placeOf(nozzleId).pumpNo, authorizationId });
  }

  subscribe(handler: (event: ControllerEvent) => void): Cancel {
    this.events.on('event', handler);
    return () => void this.events.off('event', handler);
  }

  async withdraw(nozzleId: string, authorizationId: string, { timedOut }: { timedOut: boolean }): Promise<Withdrawal> {
    return this.deps.bridgeLink.request({ name: 'withdraw', pumpNo: placeOf(nozzleId).pumpNo, authorizationId, timedOut });
  }

  async stopPump(pumpNo: number): Promise<void> {
    await this.deps.bridgeLink.request({ name: 'stopPump', pumpNo });
  }

  async stopAll(): Promise<void> {
    await this.deps.bridgeLink.request({ name: 'stopAll' });
  }

  async settle(deliveryId: string): Promise<void> {
    await this.deps.bridgeLink.request({ name: 'settle', deliveryId });
  }

  async claim(deliveryId: string, { override }: { override: boolean }): Promise<void> {
    const held = Object.values(this.store.getState().pumps).flatMap(pump => pump.deliveries);
    const ownerId = held.find(({ delivery }) => delivery.id === deliveryId)?.owner?.id ?? null;
    await this.deps.bridgeLink.request({ name: 'claim', deliveryId, ownerId, override });
  }

  onHandOver(handler: HandOver): Cancel {
    this.handOver = handler;
    return () => (this.handOver = null);
  }

  readMeters(): Promise<MeterReading[]> {
    return this.deps.bridgeLink.request({ name: 'readMeters' });
  }

  private receive(arrived: BridgeMessage[]): void {
    this.replay.push(...arrived);
    if (this.deps.bridgeLink.store.getState().status !== 'connected') return;
    const messages = this.replay.splice(0);

    const before = this.store.getState();
    const pumps: Record<number, PumpView> = before.link === 'connected' ? { ...before.pumps } : {};
    for (const message of messages) {
      if (message.type === 'pump') pumps[message.pump.pumpNo] = message.pump;
      else this.pass(message).catch((error: unknown) => this.deps.log.error('A message from the pumps was not taken in', error));
    }
    this.store.setState(replaceEqualDeep(before, { link: 'connected', pumps }), true);
  }

  private async pass(message: BridgeMessage): Promise<void> {
    const { bridgeLink } = this.deps;
    if (message.type === 'event') {
      this.events.emit('event', message.event);
    } else if (message.type === 'letGo' && this.handOver) {
      bridgeLink.send({ ...message, type: 'letGoAnswer', agreed: await this.handOver.requested(message.deliveryId) });
    } else if (message.type === 'taken' && this.handOver) {
      await this.handOver.taken(message.deliveryId);
      bridgeLink.send({ ...message, type: 'takenNoted' });
    }
  }
}
