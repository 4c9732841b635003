import { cataloguePageSchema, pullQuerySchema } from '@pumpside/domain/api/pull';
import type { FastifyReply } from 'fastify';
import { tillOf } from '../http/access';
import type { Routes } from '../http/routes';
import { readPage } from './readPage';

export const pullRoutes: Routes = async (app, { db }) => {
  app.get(
    '/sync/catalogue',
    {
      config: { access: 'till' },
      schema: { summary: 'Pull a page of what has changed', querystring: pullQuerySchema, response: { 200: cataloguePageSchema } },
    },
    // Fastify sends text that already has a content type as it is.
    async (request, reply) =>
      (reply as FastifyReply).type('application/json').send(await readPage(db, tillOf(request).device, request.query))
  );
};
