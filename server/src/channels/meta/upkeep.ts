import { z } from 'zod';
import { DAY, HOUR, MINUTE } from '../../clock';
import type { Services } from '../../services';
import { Worker } from '../../worker';
import { reportHealth, storeSettings } from '../channelRecords';
import { askProvider, PROVIDER_TIMEOUT_MS } from '../faults';
import { secretSetting } from '../settingFields';
import { ProviderError } from '../transport';
import { Graph } from './graph';
import { productOf } from './products';
import type { MetaLink } from './settings';

/** Meta unsubscribes an account after an hour of failed webhooks, and tells the server nothing. */
const SUBSCRIBE_EVERY_MS = HOUR;
/** An Instagram token lasts 60 days, and can be renewed once it is a day old. */
const RENEW_AFTER_MS = 7 * DAY;

const subscribedSchema = z.object({ success: z.literal(true) });
const renewalSchema = z.object({ access_token: secretSetting('Access token') });

/** True if Meta confirms it. */
export async function subscribe(graph: Graph): Promise<boolean> {
  const fields = productOf(graph.link.type).webhookFields;
  if (!fields) return false;
  return subscribedSchema.safeParse(await graph.post(`subscribed_apps?subscribed_fields=${fields.join()}`, {})).success;
}

async function requestNewToken(graph: Graph): Promise<string | undefined> {
  const query = new URLSearchParams({ grant_type: 'ig_refresh_token', access_token: graph.link.settings.accessToken });
  return renewalSchema.safeParse(await graph.request(`/refresh_access_token?${query}`)).data?.access_token;
}

/** Keeps a Page or Instagram account subscribed, and an Instagram token alive. Returns the way to stop. */
export function startUpkeep(link: MetaLink, services: Services): () => Promise<void> {
  const { clock, log } = services;
  const stopping = new AbortController();
  const ask = <Result>(errand: (graph: Graph) => Promise<Result>): Promise<Result | ProviderError> =>
    askProvider(link, (signal) => errand(new Graph(link, services, signal)), PROVIDER_TIMEOUT_MS, stopping.signal);

  async function renewToken(): Promise<void> {
    const accessToken = await ask(requestNewToken);
    if (typeof accessToken === 'string')
      await storeSettings(services, link, { ...link.settings, accessToken, renewedAt: clock.now() });
    else log.info({ channelId: link.id, reason: accessToken?.message }, 'The Instagram token was not renewed yet');
  }

  let dueAt = clock.now();
  const worker = new Worker('Meta upkeep', services, async () => {
    if (clock.now() < dueAt) return dueAt;
    const outcome = await ask(subscribe);
    const fault = outcome instanceof ProviderError ? outcome : null;
    if (fault?.kind === 'temporary' || fault?.kind === 'unknown') return (dueAt = clock.now() + MINUTE);
    if (fault?.kind === 'credentials') await reportHealth(services, link, fault.message);
    if (link.type === 'instagram' && clock.now() - (link.settings.renewedAt ?? 0) >= RENEW_AFTER_MS) await renewToken();
    return (dueAt = clock.now() + SUBSCRIBE_EVERY_MS);
  });
  if (productOf(link.type).webhookFields) worker.wake();

  return () => {
    stopping.abort();
    return worker.stop();
  };
}
