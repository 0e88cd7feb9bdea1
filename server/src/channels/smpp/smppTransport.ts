import { splitSms } from '@live-chat-crm/contract';
import type { Transport } from '../transport';
import { BindDirectory } from './bindDirectory';
import { LongTexts } from './longTexts';
import { createReceiver } from './receiver';
import { DEFAULT_PER_SECOND, SMPP_FIELDS, smppSettings, type SmppSettings } from './settings';
import { submit } from './submit';
import { codingFor } from './textCoding';

/** How many submits a provider lets go unanswered. */
const WINDOW = 10;

export const smppTransport: Transport<SmppSettings> = {
  name: 'smpp',
  label: 'SMPP',
  description: 'A direct connection to any SMS provider or carrier that offers SMPP 3.4.',
  types: ['sms'],
  settings: smppSettings,
  fields: SMPP_FIELDS,
  limits: (_type, { defaultCoding, perSecond = DEFAULT_PER_SECOND }) => ({
    text: (text) => splitSms(text, codingFor(text, defaultCoding)),
    image: 'link',
    replyWindowMs: null,
    perSecond,
    concurrency: WINDOW,
    idempotent: false,
  }),
  login: ({ host, port, systemId, password, systemType }) =>
    JSON.stringify([host, port, systemId, password, systemType]),
  check: (link, services, signal) => BindDirectory.of(services).check(link, signal),
  checkIsProof: true,
  connect(link, services) {
    const binds = BindDirectory.of(services);
    const longTexts = new LongTexts(services, link);
    const bind = binds.open(link, createReceiver(services, link, longTexts));
    return {
      send: (part, signal) => submit(bind, link.settings, part, signal),
      async close() {
        await Promise.all([binds.close(link, bind), longTexts.stop()]);
      },
    };
  },
};
