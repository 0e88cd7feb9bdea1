import path from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config';
import { notFound } from './apiError';
import { WEB_APP_POLICY } from './securityHeaders';

const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

/** Serves the web build at /app/. Any address that names no file is a screen, and gets the page. */
export function serveWebApp(http: FastifyInstance, { assetsDir }: Config): void {
  const root = path.join(assetsDir, 'web');
  http.get('/', (_request, reply) => reply.redirect('/app/'));
  http.get('/app', (_request, reply) => reply.redirect('/app/'));

  void http.register(async (scope) => {
    await scope.register(staticFiles, { root, serve: false, preCompressed: true, suppressWarning: true });
    scope.get<{ Params: { '*': string } }>('/app/*', (request, reply) => {
      const wanted = request.params['*'];
      if (wanted.includes('\0')) throw notFound('The file');
      const file = path.extname(wanted) ? wanted : 'index.html';
      return reply
        .header('content-security-policy', WEB_APP_POLICY)
        .header('cache-control', CONTENT_HASH.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache')
        .sendFile(file, { cacheControl: false });
    });
  });
}
