import { changePasswordSchema, choosePinSchema, doneSchema, loginReplySchema, loginRequestSchema } from '@pumpside/domain/api/auth';
import { hashPin } from '@pumpside/domain/pin';
import { employeeSchema } from '@pumpside/domain/staff';
import { eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { audit } from '../audit/audit';
import { transaction } from '../database/connect';
import { callerOf } from '../http/access';
import { HttpError } from '../http/errors';
import type { Routes } from '../http/routes';
import { stationFields } from '../pull/fields';
import { employee } from '../staff/schema';
import { station } from '../stations/schema';
import { checkPassword, employeeKey, hashPassword } from './passwords';
import { token } from './schema';
import { randomCode } from './secrets';
import { issueToken, revokeTokens } from './tokens';

export const authRoutes: Routes = async (app, { db }) => {
  /** Refuses with 403, since a 401 would sign the till out. */
  async function confirmPassword(request: Pick<FastifyRequest, 'caller' | 'ip'>, password: string | undefined): Promise<void> {
    const confirmed = password && (await checkPassword(db, { id: callerOf(request).employee.id, password, address: request.ip }));
    if (!confirmed) throw new HttpError(403, 'wrongPassword', 'That is not your password.');
  }

  app.post(
    '/auth/login',
    { config: { access: 'public' }, schema: { summary: 'Sign in', body: loginRequestSchema, response: { 200: loginReplySchema } } },
    async ({ body, ip }) => {
      const found = await checkPassword(db, { id: employeeKey(body.employeeId), password: body.password, address: ip });
      if (!found) throw new HttpError(401, 'invalidCredentials', 'The employee ID or the password is wrong.');
      const { role, stationId, mustChangePassword } = found;
      const [own = null] = stationId === null ? [] : await db.select(stationFields).from(station).where(eq(station.id, stationId));
      return {
        ...(await issueToken(db, found.id)),
        role,
        stationId,
        station: own,
        mustChangePassword,
        employee: employeeSchema.parse(found),
      };
    }
  );

  app.post(
    '/auth/logout',
    { config: { access: 'anyToken' }, schema: { summary: 'Revoke this token', response: { 200: doneSchema } } },
    async request => {
      await db.delete(token).where(eq(token.hash, callerOf(request).tokenHash));
      return { done: true } as const;
    }
  );

  app.post(
    '/auth/step-down',
    { config: { access: 'anyToken' }, schema: { summary: "Reduce this token to a cashier's, for good", response: { 200: doneSchema } } },
    async request => {
      await db
        .update(token)
        .set({ steppedDown: true })
        .where(eq(token.hash, callerOf(request).tokenHash));
      return { done: true } as const;
    }
  );

  app.post(
    '/auth/password',
    {
      config: { access: 'anyToken' },
      schema: { summary: 'Change your password and revoke your other tokens', body: changePasswordSchema, response: { 200: doneSchema } },
    },
    async request => {
      const caller = callerOf(request);
      const { currentPassword, newPassword } = request.body;
      await confirmPassword(request, currentPassword);
      if (newPassword === currentPassword) throw new HttpError(422, 'samePassword', 'Choose a password that differs from the current one.');
      const passwordHash = await hashPassword(newPassword);
      await transaction(db, async tx => {
        await tx.update(employee).set({ passwordHash, mustChangePassword: false }).where(eq(employee.id, caller.actor.id));
        await revokeTokens(tx, caller.actor.id, caller.tokenHash);
        await audit(tx, caller, 'password.changed', caller.actor);
      });
      return { done: true } as const;
    }
  );

  app.post(
    '/auth/pin',
    {
      config: { access: 'employee' },
      schema: { summary: 'Choose or replace your PIN', body: choosePinSchema, response: { 200: employeeSchema } },
    },
    async request => {
      const caller = callerOf(request);
      if (caller.employee.pinHash !== null) await confirmPassword(request, request.body.password);
      const pinHash = hashPin(request.body.pin, randomCode(24));
      await transaction(db, async tx => {
        await tx.update(employee).set({ pinHash }).where(eq(employee.id, caller.actor.id));
        await audit(tx, caller, 'pin.changed', caller.actor);
      });
      return { ...caller.employee, pinHash };
    }
  );
};
