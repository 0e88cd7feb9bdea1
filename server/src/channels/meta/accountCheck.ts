import { createHmac } from 'node:crypto';
import { z } from 'zod';
import { maybe } from '../payloads';
import { ProviderError } from '../transport';
import type { Graph } from './graph';
import { WRONG_SECRET_NOTICE } from './graphErrors';
import { productOf } from './products';
import { subscribe } from './upkeep';

const maybeId = maybe(z.string().regex(/^\d+$/));
const accountSchema = z.object({ id: maybeId, user_id: maybeId }).catch({});

/** The Facebook host checks a proof whenever it gets one. The Instagram host is not documented to. */
function proofOfSecret({ link: { type, settings } }: Graph): Record<string, string> {
  if (type === 'instagram') return {};
  return { appsecret_proof: createHmac('sha256', settings.appSecret).update(settings.accessToken).digest('hex') };
}

/** With a wrong app secret, or another of the account's names for its ID, calls work and no webhook is ever stored. */
export async function checkAccount(graph: Graph): Promise<void> {
  const { type, settings } = graph.link;
  const isSubscribed = await subscribe(graph).catch((error: unknown) => {
    if (error instanceof ProviderError && error.kind === 'credentials') throw error;
    return false;
  });
  const query = { fields: productOf(type).accountFields, ...proofOfSecret(graph) };
  const answer = await graph.get(settings.accountId, query).catch((error: unknown) => {
    // A Page's messaging token may not be allowed to read the Page.
    if (!isSubscribed || (error instanceof ProviderError && error.message === WRONG_SECRET_NOTICE)) throw error;
  });

  const { id, user_id: webhookId = type === 'instagram' ? undefined : id } = accountSchema.parse(answer);
  if (webhookId && webhookId !== settings.accountId)
    throw new ProviderError(
      'credentials',
      `Meta's webhooks call this account ${webhookId}. Enter that as the account ID`,
    );
}
