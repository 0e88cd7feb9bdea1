import staticFiles from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { MINUTE } from '../../clock';
import type { Services } from '../../services';

const SCRIPT_NAME = 'widget.js';
/** Its address is in other people's pages and never changes, so an upgrade reaches them this much later. */
const CACHED_MS = 5 * MINUTE;

export function widgetSnippet(origin: string, channelId: string): string {
  return `<script src="${origin}/${SCRIPT_NAME}" data-channel="${channelId}" async></script>`;
}

export async function serveWidgetScript(http: FastifyInstance, { config }: Services): Promise<void> {
  await http.register(staticFiles, {
    root: config.assetsDir,
    serve: false,
    preCompressed: true,
    maxAge: CACHED_MS,
    suppressWarning: true,
  });
  http.get(`/${SCRIPT_NAME}`, (_request, reply) =>
    reply
      .headers({ 'access-control-allow-origin': '*', 'cross-origin-resource-policy': 'cross-origin' })
      .sendFile(SCRIPT_NAME),
  );
}
