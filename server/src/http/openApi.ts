import swagger from '@fastify/swagger';
import { apiErrorSchema, DEVICE_KEY_HEADER } from '@pumpside/domain/api/auth';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { ACCESS_LEVELS, type Access } from './access';

function securityOf(access: Access): Record<string, string[]>[] {
  const needs = ACCESS_LEVELS[access];
  if (!needs) return [];
  return ['device' in needs ? { token: [], deviceKey: [] } : { token: [] }];
}

/** Serves `/openapi.json`, made from the schemas and the access of the routes that are added after it. */
export async function describeApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Pumpside', version: '1' },
      components: {
        securitySchemes: {
          token: { type: 'http', scheme: 'bearer' },
          deviceKey: { type: 'apiKey', in: 'header', name: DEVICE_KEY_HEADER },
        },
      },
    },
    transform: document => {
      const access = document.route.config?.access ?? 'public';
      const response = { ...(document.schema?.response as object), default: apiErrorSchema };
      const { schema, url } = jsonSchemaTransform({ ...document, schema: { ...document.schema, response } });
      return { url, schema: { ...schema, security: securityOf(access), 'x-access': access } };
    },
  });
  app.get('/openapi.json', { config: { access: 'public' }, schema: { hide: true } }, async () => app.swagger());
}
