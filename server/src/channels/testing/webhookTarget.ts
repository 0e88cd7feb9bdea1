import { startMeta } from '../meta/testing/startMeta';
import type { MetaType } from '../meta/testing/graphStandIn';
import { startTelegram } from '../telegram/testing/startTelegram';

/** A server with one channel, and the way to post any body to it as its provider. A post throws unless it gets 200. */
export async function startWebhookTarget(type: MetaType | 'telegram') {
  if (type === 'telegram') {
    const { server, telegram } = await startTelegram({ mode: 'webhook' });
    return { server, standInUrl: telegram.url, post: (body: object) => telegram.push(body) };
  }
  const { server, graph, post } = await startMeta(type);
  return { server, standInUrl: graph.url, post };
}
