import type { FastifyError, FastifyRequest, FastifyServerOptions } from 'fastify';

/** Lists what may be logged. Headers, query strings, network addresses and a database error's row values are not in it. */
export function privateLogger(level: string): FastifyServerOptions['logger'] {
  return {
    level,
    serializers: {
      req: ({ method, routeOptions }: FastifyRequest) => ({ method, url: routeOptions.url }),
      err: ({ name, code, message, stack = '' }: FastifyError) => ({ type: name, code, message, stack }),
    },
  };
}
