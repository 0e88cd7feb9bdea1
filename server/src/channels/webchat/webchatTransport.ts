import { LIMITS } from '@live-chat-crm/contract';
import { z } from 'zod';
import type { Transport } from '../transport';
import { allowedOriginsSetting } from './origins';
import { serveTryPage } from './tryPage';
import { serveVisitors } from './visitorRoutes';
import { serveWidgetScript, widgetSnippet } from './widgetScript';

const settingsSchema = z.object({ allowedOrigins: allowedOriginsSetting.optional() });
export type WebchatSettings = z.infer<typeof settingsSchema>;

/** This server is the provider: a reply is sent once its visitor may fetch it, and delivered once they have. */
export const webchatTransport: Transport<WebchatSettings> = {
  name: 'widget',
  label: 'Website widget',
  description: 'A chat button on your own website, added with one line of HTML.',
  types: ['webchat'],
  settings: settingsSchema,
  fields: [
    {
      key: 'allowedOrigins',
      label: 'Allowed websites',
      kind: 'list',
      optional: true,
      hint: 'Such as https://shop.example.com or *.example.com. With none, any website may show the chat',
    },
  ],
  limits: () => ({
    text: (text) => [text],
    image: { maxBytes: LIMITS.imageBytes, caption: Infinity },
    replyWindowMs: null,
    perSecond: Infinity,
    concurrency: 32,
    idempotent: true,
  }),
  links: ({ id }, publicUrl) => [
    { kind: 'snippet', label: 'Snippet for your website', value: widgetSnippet(publicUrl, id) },
    { kind: 'tryPage', label: 'Try the chat', value: `${publicUrl}/webchat/${id}/try` },
  ],
  async routes(http, services) {
    await serveWidgetScript(http, services);
    serveTryPage(http, services, webchatTransport);
    await http.register((scope) => serveVisitors(scope, services, webchatTransport), { prefix: '/webchat/:channelId' });
  },
  checkIsProof: true,
  connect: () => ({ send: async () => null }),
  onSent: (tx, conversationId) => tx.signal('visitors', conversationId),
};
