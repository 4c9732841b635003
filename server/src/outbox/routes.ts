import { outboxItemSchema, pushReplySchema, receivedSchema, type Received } from '@pumpside/domain/api/outbox';
import { statement } from '../database/statement';
import { tillOf } from '../http/access';
import type { Routes } from '../http/routes';
import { receiveItem } from './receiveItem';

const readRuns = statement<{ id: string }, Received['runs'][number]>(
  'received runs',
  'select lower(run) as "from", upper(run) - 1 as "to" from device, unnest(seqs_received) as run where id = $id'
);

export const outboxRoutes: Routes = async (app, { db }) => {
  app.post(
    '/sync/outbox',
    {
      config: { access: 'anyTill' },
      bodyLimit: 2 * 1024 * 1024,
      schema: { summary: 'Push one item', body: outboxItemSchema, response: { 200: pushReplySchema } },
      // `receiveItem` applies the schema itself, since it keeps what fails it.
      validatorCompiler: () => () => true,
    },
    request => receiveItem(db, tillOf(request).device, request.body)
  );

  app.get(
    '/sync/received',
    { config: { access: 'till' }, schema: { summary: "Which of this till's items the server has", response: { 200: receivedSchema } } },
    async request => ({ runs: await readRuns(db, tillOf(request).device) })
  );
};
