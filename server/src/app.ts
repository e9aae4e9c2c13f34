import { LIMITS } from '@butcher/domain';
import compress from '@fastify/compress';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyServerOptions } from 'fastify';
import { jsonSchemaTransform, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { version } from '../../package.json';
import { businessRoutes } from './account/businessRoutes';
import { authRoutes } from './auth/authRoutes';
import type { ServerContext } from './context';
import { historyRoutes } from './history/historyRoutes';
import type { Api } from './http/api';
import { HttpProblem, sendError } from './http/errors';
import { serveWebApp } from './http/webApp';
import { reportRoutes } from './reports/reportRoutes';
import { supplierYieldRoutes } from './reports/supplierYieldRoutes';
import { syncRoutes } from './sync/syncRoutes';

export interface AppOptions {
  /** The folder of the built web app. Without it only the API is served. */
  webRoot?: string;
  logger?: FastifyServerOptions['logger'];
}

/** The whole API, not yet listening. */
export async function buildApp(context: ServerContext, { webRoot, logger = false }: AppOptions = {}): Promise<Api> {
  const api = Fastify({
    logger,
    bodyLimit: LIMITS.pushBytes,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();
  api.setValidatorCompiler(validatorCompiler);
  api.setErrorHandler(sendError);
  api.setNotFoundHandler(() => {
    throw new HttpProblem('NOT_FOUND', 'No such route');
  });

  await api.register(compress, { encodings: ['gzip'], globalDecompression: false });
  await api.register(swagger, {
    openapi: {
      info: { title: 'Butcher Shop', version },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });

  api.get('/health', async () => {
    await context.database.queries.selectFrom('heads').select('version').limit(1).execute();
    return { status: 'ok' };
  });
  api.get('/openapi.json', async () => api.swagger());
  authRoutes(api, context);
  businessRoutes(api, context);
  syncRoutes(api, context);
  historyRoutes(api, context);
  reportRoutes(api, context);
  supplierYieldRoutes(api, context);
  if (webRoot) serveWebApp(api, webRoot);
  return api;
}
