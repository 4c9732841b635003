import { closeAttentionItem, listAttention } from '@pumpside/domain/api/attention';
import { staffOf } from '../http/access';
import type { Routes } from '../http/routes';
import { serve } from '../management/serve';
import { closeItem } from './closeItem';
import { pageOfAttention, STATES } from './queries';

export const attentionRoutes: Routes = async (app, { db }) => {
  serve(app, listAttention, request => pageOfAttention(db, staffOf(request).stationId, STATES[request.query.state], request.query));

  serve(app, closeAttentionItem, async request => {
    await closeItem(db, staffOf(request), request.params.id, request.body.note);
    return { done: true } as const;
  });
};
