import { createStore } from 'zustand/vanilla';
import type { Transaction } from '@/shared/database/Database';
import type { Core } from '@/shared/platform/Core';
import { NO_SESSION, storedSession, type StoredSession } from '../repositories/sessionValues';

export interface Session extends StoredSession {
  /** Whoever is signed in typed their password and has not left the till since. */
  passwordFresh: boolean;
  /** The server ended the last sign-in. */
  expired: boolean;
  /** Nobody is signed in, and the shift goes on by PIN until the server answers again. */
  carryingOn: boolean;
}

type Passing = Partial<Omit<Session, keyof StoredSession>>;
type Secrets = { token?: string; deviceKey?: string };

/** Keeps the session's three copies in step: the database, the secret store and the API client's credentials. */
export class SessionState {
  readonly store = createStore<Session>(() => ({ ...NO_SESSION, passwordFresh: false, expired: false, carryingOn: false }));

  constructor(private readonly deps: Pick<Core, 'db' | 'api' | 'secrets' | 'log'>) {}

  /** The database decides: a keychain outlives a reinstall, and a credential that is lost counts as withdrawn. */
  async load(): Promise<void> {
    const { db, secrets } = this.deps;
    const [stored, token, deviceKey] = await Promise.all([
      db.read(reader => storedSession.get(reader)),
      secrets.get('token'),
      secrets.get('deviceKey'),
    ]);
    const signedIn = token === null ? null : stored.signedIn;
    const revoked = stored.device !== null && (stored.revoked || deviceKey === null);
    const passwordFresh = signedIn !== null && stored.tokenCanManage && stored.device === null;
    this.publish({ ...stored, signedIn, revoked, passwordFresh }, { token: token ?? undefined, deviceKey: deviceKey ?? undefined });
  }

  /** Nothing takes effect unless it is stored. */
  async save(
    change: Partial<StoredSession>,
    { secrets = {}, passing, also }: { secrets?: Secrets; passing?: Passing; also?(tx: Transaction): Promise<void> } = {}
  ): Promise<void> {
    for (const [name, value] of Object.entries(secrets)) await this.deps.secrets.set(name, value);
    await this.deps.db.write(async tx => {
      await also?.(tx);
      await storedSession.update(tx, stored => ({ ...stored, ...change }));
      tx.onCommit(() => this.publish({ ...change, ...passing }, secrets));
    });
  }

  /** For a loss of rights, which takes effect at once, even on a full disk. */
  async withdraw(change: Partial<StoredSession>, passing?: Passing): Promise<void> {
    const { db, secrets, log } = this.deps;
    this.publish({ ...change, ...passing }, {});
    await Promise.all([
      change.signedIn === null && secrets.remove('token'),
      db.write(tx => storedSession.update(tx, stored => ({ ...stored, ...change }))),
    ]).catch((error: unknown) => log.warn('The end of a session was not stored', error));
  }

  private publish(change: Partial<Session>, secrets: Secrets): void {
    const { access } = this.deps.api;
    const before = access.getState();
    const { serverUrl, signedIn, device } = { ...this.store.getState(), ...change };
    const token = signedIn && (secrets.token ?? before.token);
    const deviceKey = device && (secrets.deviceKey ?? before.deviceKey);
    if (serverUrl !== before.serverUrl || token !== before.token || deviceKey !== before.deviceKey)
      access.setState({ serverUrl, token, deviceKey });
    this.store.setState(change);
  }
}
