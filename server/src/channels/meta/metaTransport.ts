import type { Transport } from '../transport';
import { checkAccount } from './accountCheck';
import { Graph } from './graph';
import { META_WEBHOOK_PATH, serveMetaWebhook } from './metaWebhook';
import { META_TYPES, productOf } from './products';
import { SETTING_FIELDS, settingsSchema, type MetaSettings } from './settings';
import { startUpkeep } from './upkeep';
import { identifyCustomer } from './whatsapp/identity';

export const metaTransport: Transport<MetaSettings> = {
  name: 'meta',
  label: 'Meta',
  description: "Straight to Meta's own API, with an app of yours. The server needs a public https address.",
  types: META_TYPES,
  settings: settingsSchema,
  fields: SETTING_FIELDS,
  limits: (type, settings) => productOf(type).limits(settings),
  account: ({ accountId }) => accountId,
  links: (_link, publicUrl) => [{ kind: 'webhook', label: 'Callback URL', value: publicUrl + META_WEBHOOK_PATH }],
  routes: (http, services) => serveMetaWebhook(http, services, metaTransport),
  check: (link, services, signal) => checkAccount(new Graph(link, services, signal)),
  checkIsProof: true,
  connect: (link, services) => ({
    send: (part, signal) => productOf(link.type).send(new Graph(link, services, signal), part),
    close: startUpkeep(link, services),
  }),
  identify: async (tx, link, update) =>
    link.type === 'whatsapp' ? identifyCustomer(tx, link.id, update) : update.customer,
  fetchMedia: (link, ref, services, signal) => productOf(link.type).fetchMedia(new Graph(link, services, signal), ref),
  fetchProfile: async (link, address, services, signal) => ({
    name: await productOf(link.type).fetchName?.(new Graph(link, services, signal), address),
  }),
};
