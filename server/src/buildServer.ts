import compress from '@fastify/compress';
import cors from '@fastify/cors';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';
import { attentionRoutes } from './attention/routes';
import { auditRoutes } from './audit/routes';
import { authRoutes } from './auth/routes';
import { cardRoutes } from './cards/routes';
import { catalogueRoutes } from './catalogue/routes';
import { codeRoutes } from './codes/routes';
import { customerRoutes } from './customers/routes';
import { controllerKeyRoutes } from './forecourt/routes';
import { holdRoutes } from './holds/routes';
import { guardRoutes } from './http/access';
import { notFound, sendError } from './http/errors';
import { healthRoutes } from './http/health';
import { describeApi } from './http/openApi';
import type { Routes, ServerDeps } from './http/routes';
import { CONTENT_SECURITY_POLICY, serveWebTill } from './http/webTill';
import { importRoutes } from './imports/routes';
import { LONGEST_SCAN, lookupRoutes } from './lookups/routes';
import { outboxRoutes } from './outbox/routes';
import { promotionRoutes } from './promotions/routes';
import { pullRoutes } from './pull/routes';
import { receiptRoutes } from './receipts/routes';
import { reportRoutes } from './reports/routes';
import { shiftRoutes } from './shifts/routes';
import { staffRoutes } from './staff/routes';
import { statementRoutes } from './statements/routes';
import { bindingRoutes } from './stations/bindingRoutes';
import { deviceRoutes } from './stations/deviceRoutes';
import { stationSettingsRoutes } from './stations/settingsRoutes';
import { sweepRegularly } from './sweep';
import { limitRequests } from './throttle/rateLimit';

const FEATURES = [
  healthRoutes,
  authRoutes,
  bindingRoutes,
  controllerKeyRoutes,
  pullRoutes,
  outboxRoutes,
  lookupRoutes,
  holdRoutes,
  shiftRoutes,
  cardRoutes,
  catalogueRoutes,
  customerRoutes,
  importRoutes,
  promotionRoutes,
  statementRoutes,
  attentionRoutes,
  auditRoutes,
  codeRoutes,
  receiptRoutes,
  reportRoutes,
  staffRoutes,
  deviceRoutes,
  stationSettingsRoutes,
];

const api: Routes = async (app, { db, settings }) => {
  guardRoutes(app, db);
  app.addHook('onRequest', async (_request, reply) => void reply.header('cache-control', 'no-store'));
  await limitRequests(app, { db, settings });
  await describeApi(app);
  for (const routes of FEATURES) await app.register(routes, { db, settings });
};

/** The caller listens, and closes the database after the server. Logs go to standard output unless a stream is given. */
export async function buildServer({ db, settings }: ServerDeps, logStream?: { write(line: string): void }): Promise<FastifyInstance> {
  const app = Fastify({
    trustProxy: settings.TRUSTED_PROXIES.length > 0 && settings.TRUSTED_PROXIES,
    bodyLimit: 1024 * 1024,
    requestTimeout: 120_000,
    routerOptions: { maxParamLength: LONGEST_SCAN },
    frameworkErrors: sendError,
    logController: new LogController({ disableRequestLogging: true }),
    logger: { level: settings.LOG_LEVEL, stream: logStream },
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.decorate('routeAccess', new Map());
  app.setErrorHandler(sendError);
  sweepRegularly(app, db);

  // The route and not the URL, which can hold a card code or a customer's name.
  app.addHook('onResponse', async ({ log, method, routeOptions, ip, caller }, { statusCode, elapsedTime }) => {
    const who = { ip, employee: caller?.employee.id, device: caller?.device?.id };
    log.info({ method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime), ...who }, 'request');
  });

  // Fastify's own plugin would parse the policy again for every request.
  const setSecurityHeaders = helmet({ contentSecurityPolicy: { useDefaults: false, directives: CONTENT_SECURITY_POLICY } });
  app.addHook('onRequest', (request, reply, done) => setSecurityHeaders(request.raw, reply.raw, () => done()));
  await app.register(cors, { origin: settings.CORS_ORIGINS, methods: ['GET', 'HEAD', 'POST', 'PUT', 'DELETE'], maxAge: 86_400 });
  // The quickest level already shrinks a first pull sixfold, and a pull with nothing new is not worth the time.
  await app.register(compress, { encodings: ['gzip'], zlibOptions: { level: 1 }, threshold: 8192, globalDecompression: false });
  await app.register(api, { db, settings });
  if (settings.WEB_DIR) await serveWebTill(app, settings.WEB_DIR);

  app.setNotFoundHandler((request, reply) => {
    if (settings.WEB_DIR && request.method === 'GET' && request.headers.accept?.includes('text/html')) return reply.sendFile('index.html');
    throw notFound();
  });
  return app;
}
