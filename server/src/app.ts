import compress from '@fastify/compress';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import { jsonSchemaTransform, validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { version } from '../../package.json';
import { businessRoutes } from './account/businessRoutes';
import { deletionRoutes } from './account/deletionRoutes';
import { standingRoutes } from './account/standingRoutes';
import { approvalKeyRoutes } from './auth/approvalKeyRoutes';
import { authRoutes } from './auth/authRoutes';
import { backupRoutes } from './backups/backupRoutes';
import type { ServerContext } from './context';
import { fileRoutes } from './files/fileRoutes';
import { historyRoutes } from './history/historyRoutes';
import type { Api } from './http/api';
import { HttpProblem, sendError } from './http/errors';
import { readJsonBodies, SMALL_BODY_BYTES } from './http/jsonBodies';
import { privateLogger } from './http/logging';
import { secure } from './http/security';
import { serveWebApp } from './http/webApp';
import { importRoutes } from './imports/importRoutes';
import { reportRoutes } from './reports/reportRoutes';
import { syncRoutes } from './sync/syncRoutes';

export interface AppOptions {
  /** The folder of the built web app. Without it only the API is served. */
  webRoot?: string;
  tls?: { cert: Buffer; key: Buffer };
  /** The addresses whose word on the client and its protocol is believed. */
  trustProxy?: string[];
  logLevel?: string;
}

/** The whole API, not yet listening. */
export async function buildApp(context: ServerContext, options: AppOptions = {}): Promise<Api> {
  const { webRoot, tls, trustProxy, logLevel = 'error' } = options;
  const api = Fastify({
    https: tls ?? null,
    trustProxy,
    logger: privateLogger(logLevel),
    // For receiving a request, so that a stalled upload does not hold its connection for ever.
    requestTimeout: 120_000,
    bodyLimit: SMALL_BODY_BYTES,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();
  api.setValidatorCompiler(validatorCompiler);
  api.setErrorHandler(sendError);
  api.setNotFoundHandler(() => {
    throw new HttpProblem('NOT_FOUND', 'No such route');
  });

  readJsonBodies(api);
  secure(api, { httpsOnly: !!trustProxy });
  await api.register(multipart);
  // A page of a list or a pull is zipped in less time than it takes to hand it to another thread.
  await api.register(compress, { encodings: ['gzip'], globalDecompression: false, syncThreshold: 64 * 1024 });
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
  approvalKeyRoutes(api, context);
  businessRoutes(api, context);
  standingRoutes(api, context);
  syncRoutes(api, context);
  historyRoutes(api, context);
  reportRoutes(api, context);
  fileRoutes(api, context);
  importRoutes(api, context);
  backupRoutes(api, context);
  deletionRoutes(api, context);
  if (webRoot) serveWebApp(api, webRoot);
  return api;
}
