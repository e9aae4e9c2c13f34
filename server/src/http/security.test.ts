import { expect, test } from 'vitest';
import { buildApp } from '../app';
import { TestServer } from '../testing';

test('behind a proxy, only its word that a request was HTTPS counts', async () => {
  const server = await TestServer.start();
  const api = await buildApp(server.context, { trustProxy: ['192.0.2.1'] });
  const health = (remoteAddress, protocol?) =>
    api.inject({ url: '/health', remoteAddress, headers: protocol ? { 'x-forwarded-proto': protocol } : {} });

  const answers = [
    health('192.0.2.1', 'https'),
    health('192.0.2.1', 'http'),
    health('192.0.2.1'),
    health('192.0.2.9', 'https'),
  ];
  expect((await Promise.all(answers)).map(({ statusCode }) => statusCode)).toEqual([200, 403, 403, 403]);
  expect((await answers[0]).headers).toMatchObject({
    'strict-transport-security': expect.stringContaining('max-age'),
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'cache-control': 'no-store',
  });
  await server.stop();
});
