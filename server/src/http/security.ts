import helmet from 'helmet';
import { isIPv4 } from 'node:net';
import type { Api } from './api';
import { HttpProblem } from './errors';

export function isLoopback(host: string): boolean {
  return ['localhost', '::1', '[::1]'].includes(host.toLowerCase()) || (isIPv4(host) && host.startsWith('127.'));
}

const OWN_AND_MADE_IN_PAGE = ["'self'", 'blob:', 'data:'];

// Made once: Fastify's plugin for it would parse this policy again for every request.
const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: ["'self'"],
      imgSrc: OWN_AND_MADE_IN_PAGE,
      connectSrc: OWN_AND_MADE_IN_PAGE,
      fontSrc: OWN_AND_MADE_IN_PAGE,
      // react-native-web writes its styles into the page.
      styleSrc: ["'self'", "'unsafe-inline'"],
      objectSrc: ["'none'"],
      baseUri: ["'self'"],
      formAction: ["'self'"],
      frameAncestors: ["'self'"],
    },
  },
  // The shop's other subdomains are not ours to decide for.
  strictTransportSecurity: { includeSubDomains: false },
});

export function secure(api: Api, { httpsOnly }: { httpsOnly: boolean }): void {
  api.addHook('onRequest', (request, reply, done) => setSecurityHeaders(request.raw, reply.raw, () => done()));
  api.addHook('onRequest', async (request, reply) => {
    // The web app's own files replace this.
    void reply.header('cache-control', 'no-store');
    if (httpsOnly && request.protocol !== 'https') throw new HttpProblem('FORBIDDEN', 'This server takes HTTPS only');
  });
}
