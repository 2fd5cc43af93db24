import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyRequest, type onRequestAsyncHookHandler } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import { version } from '../package.json';
import { authRoutes } from './auth/routes';
import { unlinkWebhook } from './auth/unlinkWebhook';
import { backupRoutes } from './backups/routes';
import { eventRoutes } from './events/routes';
import { answerErrors } from './http/refusals';
import type { Dependencies } from './http/routes';
import { statusRoutes } from './http/statusRoutes';
import { LONGEST_UPLOAD_MS } from './media/objects';

export interface AppOptions extends Dependencies {
  onRequest?: onRequestAsyncHookHandler;
}

const MAX_JSON_BYTES = 16 * 1024;
const SILENT_SOCKET_MS = 2 * 60 * 1000;

export async function buildApp({ onRequest, ...dependencies }: AppOptions) {
  const { settings } = dependencies;
  const app = Fastify({
    bodyLimit: MAX_JSON_BYTES,
    connectionTimeout: SILENT_SOCKET_MS,
    requestTimeout: LONGEST_UPLOAD_MS,
    exposeHeadRoutes: false,
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    logger: {
      level: settings.LOG_LEVEL,
      // No headers, query or address: those hold tokens and say who she is.
      serializers: {
        req: ({ method, routeOptions }: FastifyRequest) => ({ method, url: routeOptions.url }),
      },
    },
  });

  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.decorateRequest('accountId', '');
  answerErrors(app);
  if (onRequest) app.addHook('onRequest', onRequest);

  await app.register(rateLimit, { max: 600, timeWindow: '1 minute' });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      info: { title: 'Topcoat', version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
  });
  for (const routes of [authRoutes, unlinkWebhook, backupRoutes, eventRoutes, statusRoutes]) {
    await app.register(routes, dependencies);
  }
  return app;
}
