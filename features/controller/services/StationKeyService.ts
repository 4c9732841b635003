import { readJson } from '@pumpside/domain/link/pairing';
import { sharedKeySchema, stationKeySchema } from '@pumpside/domain/link/stationKey';
import { actorSchema, type Actor } from '@pumpside/domain/staff';
import { Mutex } from 'async-mutex';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { SessionService } from '@/features/sign-in/services/SessionService';
import type { SyncService } from '@/features/sync/services/SyncService';
import { wentUnanswered } from '@/shared/api/errors';
import type { Cancel } from '@/shared/platform/Clock';
import type { Core } from '@/shared/platform/Core';

const SECRET = 'stationKey';
const PATH = '/station/controller-key';

/** The device is named because a keychain outlives a reinstall. `typedBy` stays until the server has the key. */
const keptSchema = z.object({ deviceId: z.string(), key: stationKeySchema, typedBy: actorSchema.nullable() });
type KeyState = { key: string | null; typedBy: Actor | null };

type Deps = Pick<Core, 'secrets' | 'api' | 'log'> & { session: SessionService; sync: SyncService };

/** The key that pairs tills with the bridge. It is typed once, and the station's other tills fetch it from the server. */
export class StationKeyService {
  readonly store = createStore<KeyState>(() => ({ key: null, typedBy: null }));
  private readonly turns = new Mutex();
  private refused = false;
  private subscriptions: Cancel[] = [];

  constructor(private readonly deps: Deps) {}

  async load(): Promise<void> {
    const kept = readJson((await this.deps.secrets.get(SECRET)) ?? '', keptSchema);
    if (kept && kept.deviceId === this.deps.session.store.getState().device?.id)
      this.store.setState({ key: kept.key, typedBy: kept.typedBy });
  }

  start(): void {
    const { api, sync } = this.deps;
    this.subscriptions = [
      api.access.subscribe(() => this.exchange()),
      sync.store.subscribe(({ running, error }) => !running && !error && this.exchange()),
    ];
    void this.exchange();
  }

  stop(): void {
    for (const unsubscribe of this.subscriptions) unsubscribe();
  }

  /** A key that works is kept whatever the server has, so a slip on one till cannot cut off the others. */
  setRefused(refused: boolean): void {
    this.refused = refused;
    if (refused) void this.exchange();
  }

  /** Works on this till at once, and is shared as soon as the server can be reached. */
  async replace(key: string, typedBy: Actor): Promise<void> {
    await this.keep({ key, typedBy });
    void this.exchange();
  }

  private exchange(): Promise<void> {
    return this.turns
      .runExclusive(async () => {
        const { token, deviceKey } = this.deps.api.access.getState();
        const before = this.store.getState();
        if (token === null || deviceKey === null || (before.key !== null && !before.typedBy && !this.refused)) return;
        const key = await (before.typedBy ? this.share(before) : this.fetch());
        if (key !== null && this.store.getState() === before) await this.keep({ key, typedBy: null });
      })
      .catch((error: unknown) => {
        if (!wentUnanswered(error)) this.deps.log.warn('The station key was not exchanged with the server', error);
      });
  }

  private async fetch(): Promise<string | null> {
    return (await this.deps.api.request({ method: 'GET', path: PATH, reply: sharedKeySchema })).key;
  }

  /** If the server says no, the key stays this till's own, and asking again would not help. */
  private async share({ key, typedBy }: KeyState): Promise<string | null> {
    const { api, log } = this.deps;
    await api.request({ method: 'PUT', path: PATH, body: { key, approvedBy: typedBy }, reply: sharedKeySchema }).catch((error: unknown) => {
      if (wentUnanswered(error)) throw error;
      log.warn('The server did not take the station key', error);
    });
    return key;
  }

  private async keep(state: KeyState): Promise<void> {
    const { secrets, session } = this.deps;
    await secrets.set(SECRET, JSON.stringify({ ...state, deviceId: session.requireDevice().id }));
    this.store.setState(state);
  }
}
