import type { Command, ResultOf } from '@pumpside/domain/link/commands';
import type { BridgeMessage, TillMessage } from '@pumpside/domain/link/messages';
import { replaceEqualDeep } from '@tanstack/query-core';
import EventEmitter from 'eventemitter3';
import { createStore } from 'zustand/vanilla';
import type { SessionService } from '@/features/sign-in/services/SessionService';
import type { StationCache } from '@/features/sync/services/StationCache';
import type { Cancel } from '@/shared/platform/Clock';
import { addressOf, urlOf } from '../address';
import { ControllerUnreachable } from './FuelController';
import { LinkSession, type LinkFailure, type LinkTarget, type SessionDeps } from './LinkSession';
import type { StationKeyService } from './StationKeyService';

/** The bridge is on the same network, and every second without it is a second without fuel sales. */
const RETRY_MS = [250, 500, 1000];
const STEADY_RETRY_MS = 2000;

export type LinkStatus = 'notSetUp' | 'noKey' | 'connecting' | 'connected' | LinkFailure;

interface Deps extends SessionDeps {
  stationCache: Pick<StationCache, 'store'>;
  session: Pick<SessionService, 'store'>;
  stationKey: Pick<StationKeyService, 'store' | 'setRefused'>;
}

/** Keeps this till connected to whichever bridge the station's set-up names. */
export class BridgeLink {
  readonly store = createStore<{ status: LinkStatus }>(() => ({ status: 'notSetUp' }));
  readonly events = new EventEmitter<{ received: [BridgeMessage[]]; ended: [] }>();
  private target: LinkTarget | null = null;
  private session: LinkSession | null = null;
  private failures = 0;
  private cancelRetry: Cancel | null = null;
  private subscriptions: Cancel[] = [];

  constructor(private readonly deps: Deps) {}

  start(): void {
    const { stationCache, session, stationKey } = this.deps;
    this.subscriptions = [stationCache, session, stationKey].map(({ store }) => store.subscribe(() => this.follow()));
    this.follow();
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
    this.target = null;
    this.disconnect();
  }

  /** A command is never queued for later: what a cashier asked for a minute ago must not happen now. */
  request<Sent extends Command>(command: Sent): Promise<ResultOf<Sent['name']>> {
    const connected = this.store.getState().status === 'connected';
    return connected && this.session ? this.session.request(command) : Promise.reject(new ControllerUnreachable());
  }

  send(message: TillMessage): void {
    this.session?.send(message);
  }

  /** Skips the wait before the next try. */
  retryNow(): void {
    if (!this.session) this.connect();
  }

  private follow(): void {
    const { stationCache, session, stationKey } = this.deps;
    const address = addressOf(stationCache.store.getState().station);
    const { device } = session.store.getState();
    const { key } = stationKey.store.getState();
    const wanted = address && device && key ? { url: urlOf(address), key, till: { id: device.id, name: device.name } } : null;
    const target = replaceEqualDeep(this.target, wanted);
    if (target && target === this.target) return;
    this.target = target;
    this.failures = 0;
    this.connect();
    this.setStatus(target ? 'connecting' : address && device ? 'noKey' : 'notSetUp');
  }

  private connect(): void {
    this.disconnect();
    if (!this.target) return;
    this.session = new LinkSession(this.deps, this.target, {
      received: messages => {
        const ready = messages.some(({ type }) => type === 'ready');
        if (ready) this.failures = 0;
        if (ready) this.setStatus('connected');
        this.events.emit('received', messages);
      },
      ended: failure => {
        this.disconnect();
        this.cancelRetry = this.deps.clock.after(RETRY_MS[this.failures] ?? STEADY_RETRY_MS, () => this.connect());
        this.failures += 1;
        this.setStatus(failure);
      },
    });
  }

  private disconnect(): void {
    this.cancelRetry?.();
    this.session?.close();
    this.session = null;
    this.events.emit('ended');
  }

  private setStatus(status: LinkStatus): void {
    if (status === this.store.getState().status) return;
    this.store.setState({ status });
    this.deps.stationKey.setRefused(status === 'keyRefused');
  }
}
