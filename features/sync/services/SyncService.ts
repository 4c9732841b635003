import type { Instant } from '@pumpside/domain/fields';
import { Refusal } from '@pumpside/domain/refusal';
import EventEmitter from 'eventemitter3';
import { createStore } from 'zustand/vanilla';
import type { Access } from '@/shared/api/ApiClient';
import type { Cancel } from '@/shared/platform/Clock';
import type { Core } from '@/shared/platform/Core';
import { backoffMs } from '../backoff';
import type { CataloguePuller } from './CataloguePuller';
import type { Outbox } from './Outbox';
import type { OutboxPusher } from './OutboxPusher';

const INTERVAL_MS = 5 * 60_000;

export interface SyncStatus {
  running: boolean;
  progress: { direction: 'push' | 'pull'; done: number; total: number } | null;
  /** Why the last round ended early, or null if it finished. */
  error: unknown;
}

type Deps = Pick<Core, 'db' | 'api' | 'clock' | 'network' | 'log'> & { outbox: Outbox; pusher: OutboxPusher; puller: CataloguePuller };

/** Decides when to sync: after each record, every five minutes, on reconnecting, after a backoff and on request. */
export class SyncService {
  readonly store = createStore<SyncStatus>(() => ({ running: false, progress: null, error: null }));
  readonly events = new EventEmitter<{ synced: [serverTime: Instant] }>();
  private rounds: Promise<void> | null = null;
  private wanted = false;
  private refreshWanted = false;
  private failures = 0;
  private cancelTimer: Cancel | null = null;
  private stopWatching: Cancel | null = null;
  private unsubscribe: Cancel | null = null;

  constructor(private readonly deps: Deps) {}

  start(): void {
    const { api, outbox } = this.deps;
    const offAccess = api.access.subscribe(access => this.follow(access));
    // Any answer from the server, to a lookup for one, shows that the link is back.
    const offConnection = api.connection.subscribe(({ online }) => online && !this.rounds && this.run());
    outbox.events.on('queued', this.run);
    this.unsubscribe = () => {
      offAccess();
      offConnection();
      outbox.events.off('queued', this.run);
    };
    this.follow(api.access.getState());
  }

  stop(): void {
    this.unsubscribe?.();
    this.unsubscribe = null;
    this.stopWatching?.();
    this.cancelTimer?.();
  }

  /** Skips every backoff. Rejects with the reason if the round does not finish. */
  async syncNow(): Promise<void> {
    if (!this.canSync()) throw new Refusal('common:refusal.signedOut');
    this.deps.pusher.skipBackoff();
    await this.run();
    const { error } = this.store.getState();
    if (error) throw error;
  }

  /** Pulls every record again. The outbox and this till's own spending are not touched. */
  refreshCatalogue(): Promise<void> {
    this.refreshWanted = true;
    return this.syncNow();
  }

  private follow({ serverUrl }: Access): void {
    this.stopWatching?.();
    // A reported loss of the network starts a round too: its failure is what shows the banner.
    this.stopWatching = serverUrl === null ? null : this.deps.network.watch(serverUrl, this.run);
    void this.run();
  }

  private canSync(): boolean {
    const { token, deviceKey } = this.deps.api.access.getState();
    return this.unsubscribe !== null && token !== null && deviceKey !== null;
  }

  /** Resolves after a whole round that began after the call. Rounds never overlap. */
  private readonly run = (): Promise<void> => {
    if (!this.canSync()) return Promise.resolve();
    this.wanted = true;
    return (this.rounds ??= this.runWhileWanted());
  };

  private async runWhileWanted(): Promise<void> {
    const { clock, pusher, log } = this.deps;
    this.cancelTimer?.();
    let error: unknown;
    do {
      this.wanted = false;
      error = await this.round().then(
        () => null,
        (reason: unknown) => reason
      );
      if (error && !(error instanceof Refusal)) log.error('Sync failed', error);
    } while (this.wanted && this.canSync());

    this.rounds = null;
    this.failures = error ? this.failures + 1 : 0;
    if (this.canSync())
      this.cancelTimer = clock.after(error ? backoffMs(this.failures) : Math.max(1, Math.min(INTERVAL_MS, pusher.nextDueIn())), this.run);
    this.store.setState({ running: false, progress: null, error });
  }

  /** A long pull breaks off for each new item, so it never keeps a sale waiting. */
  private async round(): Promise<void> {
    const { db, outbox, pusher, puller } = this.deps;
    this.store.setState({ running: true });
    if (this.refreshWanted) {
      this.refreshWanted = false;
      await db.write(tx => puller.restart(tx));
    }
    for (;;) {
      await pusher.push(done =>
        this.store.setState({ progress: { direction: 'push', done, total: done + outbox.store.getState().pending } })
      );
      const finishedAt = await puller.pull(progress => this.store.setState({ progress: { direction: 'pull', ...progress } }));
      if (finishedAt) return void this.events.emit('synced', finishedAt);
    }
  }
}
