import type { ForecourtSetup } from '@pumpside/domain/api/outbox';
import { placeOf } from '@pumpside/domain/catalogue';
import type { InstalledNozzle } from '@pumpside/domain/link/commands';
import { Refusal } from '@pumpside/domain/refusal';
import { actorOf } from '@pumpside/domain/staff';
import type { OperatorService } from '@/features/sign-in/services/OperatorService';
import type { SessionService } from '@/features/sign-in/services/SessionService';
import type { StationCache } from '@/features/sync/services/StationCache';
import type { Core } from '@/shared/platform/Core';
import { urlOf, type BridgeAddress } from '../address';
import { busyNozzleIds, changedNozzleIds, withEdits, type MappingEdits } from '../mapping';
import type { BridgeLink } from './BridgeLink';
import { discoverBridges } from './discoverBridges';
import type { FuelController } from './FuelController';
import { LinkSession, type LinkFailure, type SessionDeps } from './LinkSession';
import type { StationKeyService } from './StationKeyService';

/** Null keeps the key that the till has. */
export type Connection = BridgeAddress & { key: string | null };
export type ConnectionTest = { failure: LinkFailure | 'noKey' } | { failure: null; pumps: number; online: number };

interface Deps extends SessionDeps, Pick<Core, 'db' | 'discoveryHosts'> {
  session: SessionService;
  operators: OperatorService;
  stationCache: StationCache;
  stationKey: StationKeyService;
  bridgeLink: BridgeLink;
  controller: FuelController;
}

/** What a supervisor sets up for all of a station's tills: where the bridge is, and what each nozzle sells. */
export class ControllerSetup {
  constructor(private readonly deps: Deps) {}

  async discover(port: number): Promise<BridgeAddress[]> {
    this.deps.operators.require('supervisor');
    return discoverBridges(this.deps, await this.deps.discoveryHosts(), port);
  }

  /** Pairs under a passing name, so that the till's working connection is left alone. */
  async test({ key: typed, ...address }: Connection): Promise<ConnectionTest> {
    const { operators, session, stationKey, newId } = this.deps;
    operators.require('supervisor');
    const key = typed ?? stationKey.store.getState().key;
    if (key === null) return { failure: 'noKey' };
    const target = { url: urlOf(address), key, till: { id: newId(), name: session.requireDevice().name } };
    const pumps = new Map<number, boolean>();

    return new Promise(resolve => {
      const trial: LinkSession = new LinkSession(this.deps, target, {
        received(messages) {
          for (const message of messages) if (message.type === 'pump') pumps.set(message.pump.pumpNo, message.pump.online);
          if (!messages.some(({ type }) => type === 'ready')) return;
          trial.close();
          resolve({ failure: null, pumps: pumps.size, online: [...pumps.values()].filter(Boolean).length });
        },
        ended: failure => resolve({ failure }),
      });
    });
  }

  /** A bridge that is not running yet can be set up, but a key that the bridge refuses is neither kept nor shared. */
  async saveConnection(connection: Connection): Promise<void> {
    const { operators, stationKey } = this.deps;
    const { host, port, tls, key } = connection;
    const supervisor = actorOf(operators.require('supervisor'));
    if (key !== null) {
      if ((await this.test(connection)).failure === 'keyRefused') throw new Refusal('controller:refusal.wrongKey');
      await stationKey.replace(key, supervisor);
    }
    await this.change(() => ({ controllerHost: host, controllerPort: port, controllerTls: tls }));
  }

  readNozzles(): Promise<InstalledNozzle[]> {
    return this.deps.bridgeLink.request({ name: 'readNozzles' });
  }

  saveMapping(edits: MappingEdits): Promise<void> {
    return this.change(({ nozzles, controllerHost }) => {
      const { link, pumps } = this.deps.controller.store.getState();
      const remapped = changedNozzleIds(nozzles, edits);
      const onSale = remapped.filter(id => nozzles.some(nozzle => nozzle.id === id));
      if (onSale.length > 0 && controllerHost !== null && link !== 'connected') throw new Refusal('controller:refusal.remapNeedsLink');
      const busy = busyNozzleIds(pumps).find(id => onSale.includes(id));
      if (busy) throw new Refusal('controller:refusal.nozzleBusy', placeOf(busy));
      return { nozzles: withEdits(nozzles, edits), remapped };
    });
  }

  private async change(decide: (current: ForecourtSetup) => Partial<ForecourtSetup>): Promise<void> {
    const { db, operators, stationCache } = this.deps;
    const approvedBy = actorOf(operators.require('supervisor'));
    await db.write(tx => {
      const { controllerHost, controllerPort, controllerTls } = stationCache.requireStation();
      const current = { controllerHost, controllerPort, controllerTls, nozzles: stationCache.store.getState().nozzles, approvedBy };
      return stationCache.changeForecourt(tx, { ...current, remapped: [], ...decide(current) });
    });
  }
}
