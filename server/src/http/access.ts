import { DEVICE_KEY_HEADER } from '@pumpside/domain/api/auth';
import { hasRole, type Role } from '@pumpside/domain/staff';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { identify, type Caller, type StationCaller, type Till } from '../auth/identify';
import type { Database } from '../database/connect';
import { HttpError } from './errors';

interface Needs {
  role: Role;
  /** A first password that someone else chose has been replaced. */
  ownPassword?: true;
  station?: true;
  device?: true;
  notRevoked?: true;
}

const staff = { role: 'cashier', ownPassword: true, station: true, notRevoked: true } as const;

export const ACCESS_LEVELS = {
  public: null,
  anyToken: { role: 'cashier' },
  employee: { role: 'cashier', ownPassword: true },
  cashier: staff,
  supervisor: { ...staff, role: 'supervisor' },
  admin: { ...staff, role: 'admin' },
  /** Binding comes before the station exists, and is how a revoked device returns. */
  anyAdmin: { role: 'admin', ownPassword: true },
  till: { ...staff, device: true },
  /** A revoked till may still hand in what it had queued. */
  anyTill: { role: 'cashier', ownPassword: true, station: true, device: true },
} satisfies Record<string, Needs | null>;
export type Access = keyof typeof ACCESS_LEVELS;

declare module 'fastify' {
  interface FastifyContextConfig {
    access?: Access;
  }
  interface FastifyRequest {
    caller: Caller | null;
  }
  interface FastifyInstance {
    /** Every route, as `GET /health`, with who may call it. */
    routeAccess: Map<string, Access>;
  }
}

function authorize(needs: Needs, caller: Caller | null): void {
  if (!caller) throw new HttpError(401, 'unauthorized', 'Sign in again.');
  const { employee, device } = caller;
  if (needs.ownPassword && caller.mustChangePassword) throw new HttpError(403, 'mustChangePassword', 'Choose your own password first.');
  if (needs.notRevoked && caller.deviceRevoked) throw deviceRevoked();
  if (!hasRole(employee.role, needs.role)) throw new HttpError(403, 'forbidden', 'Your role does not allow this.');
  if (needs.role !== 'cashier' && caller.steppedDown) throw new HttpError(403, 'passwordNeeded', 'Enter your password to do this.');
  if (needs.station && employee.stationId === null) throw new HttpError(403, 'noStation', 'Set up a station first.');
  if (!needs.device) return;
  if (!device)
    throw caller.deviceRevoked ? deviceRevoked() : new HttpError(403, 'deviceNotBound', 'This device is not bound to a station.');
  if (device.stationId !== employee.stationId) throw new HttpError(403, 'otherStation', 'This till belongs to another station.');
}

const deviceRevoked = (): HttpError => new HttpError(403, 'deviceRevoked', 'This till has been revoked.');

/** Checks every request against its route's `config.access` before the body is read. A route without one stops the start. */
export function guardRoutes(app: FastifyInstance, db: Database): void {
  app.decorateRequest('caller', null);

  app.addHook('onRoute', ({ method, url, config }) => {
    if (!config?.access) throw new Error(`${method} ${url} does not declare config.access`);
    for (const verb of [method].flat()) if (verb !== 'HEAD') app.routeAccess.set(`${verb} ${url}`, config.access);
  });

  app.addHook('onRequest', async request => {
    const token = request.headers.authorization?.match(/^Bearer (.+)$/i)?.[1];
    if (token && request.routeOptions.config.access !== 'public') {
      request.caller = await identify(db, token, request.headers[DEVICE_KEY_HEADER]?.toString());
    }
  });

  // The rate limit runs between these two hooks, so that it counts refused requests too.
  app.addHook('preParsing', async request => {
    const needs = ACCESS_LEVELS[request.routeOptions.config.access as Access];
    if (needs !== null) authorize(needs, request.caller);
  });
}

/** The signed-in employee, on any route that is not public. */
export function callerOf({ caller }: Pick<FastifyRequest, 'caller'>): Caller {
  if (!caller) throw new Error("The route's access does not ask for a token");
  return caller;
}

/** On a route for a role or a till. */
export function staffOf(request: Pick<FastifyRequest, 'caller'>): StationCaller {
  const { stationId, ...caller } = callerOf(request);
  if (stationId === null) throw new Error("The route's access does not ask for a station");
  return { stationId, ...caller };
}

/** On a route for a till. */
export function tillOf(request: Pick<FastifyRequest, 'caller'>): Till {
  const { device, ...caller } = staffOf(request);
  if (!device) throw new Error("The route's access does not ask for a device");
  return { device, ...caller };
}
