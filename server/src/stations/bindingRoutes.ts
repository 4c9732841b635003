import { bindReplySchema, bindRequestSchema } from '@pumpside/domain/api/auth';
import { transaction } from '../database/connect';
import { callerOf } from '../http/access';
import type { Routes } from '../http/routes';
import { bindDevice } from './bindDevice';

export const bindingRoutes: Routes = async (app, { db }) => {
  app.post(
    '/stations/bind',
    {
      config: { access: 'anyAdmin' },
      schema: { summary: 'Bind this device to your station', body: bindRequestSchema, response: { 200: bindReplySchema } },
    },
    request => transaction(db, tx => bindDevice(tx, callerOf(request).actor, request.body, callerOf(request).device))
  );
};
