import { PATH_PARAMETER, type Endpoint, type InputOf, type ReplyOf } from '@pumpside/domain/api/endpoint';
import { idSchema } from '@pumpside/domain/fields';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

export type RequestTo<Route extends Endpoint> = Omit<FastifyRequest, 'params' | 'query' | 'body'> & InputOf<Route>;

/** Answers a declared endpoint. The handler's request has passed its access and its schemas. */
export function serve<Route extends Endpoint>(
  app: FastifyInstance,
  { method, path, access, summary, query, body, maxBytes, reply }: Route,
  handle: (request: RequestTo<Route>) => Promise<ReplyOf<Route>>
): void {
  const params = Array.from(path.matchAll(PATH_PARAMETER), ([, name]) => [name, idSchema]);
  app.route({
    method,
    url: path,
    config: { access },
    bodyLimit: maxBytes,
    schema: {
      summary,
      ...(params.length > 0 && { params: z.object(Object.fromEntries(params)) }),
      ...(query && { querystring: query }),
      ...(body && { body }),
      response: { 200: reply },
    },
    handler: request => handle(request as FastifyRequest & InputOf<Route>),
  });
}
