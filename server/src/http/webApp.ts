import fastifyStatic from '@fastify/static';
import { sep } from 'node:path';
import type { Api } from './api';
import { HttpProblem } from './errors';

export function serveWebApp(api: Api, root: string): void {
  for (const path of ['/', '/app'])
    api.get(path, { schema: { hide: true } }, (_request, reply) => reply.redirect('/app/'));

  void api.register(
    async (app) => {
      await app.register(fastifyStatic, {
        root,
        cacheControl: false,
        // Everything in a subfolder has its content's hash in its name.
        setHeaders: (response, path) =>
          response.setHeader(
            'cache-control',
            path.includes(sep, root.length + 1) ? 'public, max-age=31536000, immutable' : 'no-cache',
          ),
      });
      // The app routes by itself, so any page address under it gets the one page.
      app.setNotFoundHandler((request, reply) => {
        if (request.method !== 'GET' || /\.\w+$/.test(request.url.split('?')[0] ?? ''))
          throw new HttpProblem('NOT_FOUND', 'No such file');
        return reply.sendFile('index.html');
      });
    },
    { prefix: '/app' },
  );
}
