import { CHANNEL_NAMES } from '@live-chat-crm/contract';
import { describeAdapter } from '../testing/adapterSuite';
import { META_TYPES } from './products';
import { startMeta } from './testing/startMeta';
import { whatsappBody, whatsappMessage } from './testing/webhooks';

const FIRST_ID = 12025550100;
const idOf = (customer: number) => String(FIRST_ID + customer);

for (const type of META_TYPES)
  describeAdapter(CHANNEL_NAMES[type], {
    can: {
      inboundIds: true,
      inboundImages: true,
      outboundImages: 'file',
      receipts: true,
      faults: true,
      idempotent: false,
    },
    async start(options) {
      const { server, graph, deliver, post } = await startMeta(type, {}, options);
      const write = (customer: number, serial: number, onWhatsapp: string | object, elsewhere: object) =>
        deliver(
          type === 'whatsapp'
            ? whatsappMessage(onWhatsapp, { id: `m${serial}`, from: idOf(customer) })
            : { sender: { id: idOf(customer) }, message: { mid: `m${serial}`, ...elsewhere } },
        );
      return {
        server,
        provider: {
          write: (customer, text, serial) => write(customer, serial, text, { text }),
          writeImage(customer, png, serial) {
            graph.files.set('photo', { file: png, mime: 'image/png' });
            const attachment = { type: 'image', payload: { url: `${graph.url}/files/photo` } };
            return write(customer, serial, { type: 'image', image: { id: 'photo' } }, { attachments: [attachment] });
          },
          received: () => graph.sent.map(({ to, text, image }) => ({ customer: Number(to) - FIRST_ID, text, image })),
          confirmDelivery: () =>
            type === 'whatsapp'
              ? post(whatsappBody({ statuses: graph.sent.map(({ id }) => ({ id, status: 'delivered' })) }))
              : deliver(
                  ...graph.sent.map(({ id, to }) => ({
                    sender: { id: to },
                    ...(type === 'messenger' ? { delivery: { mids: [id] } } : { read: { mid: id } }),
                  })),
                ),
          behave: (behaviour) => (graph.behaviour = behaviour),
          attempts: () => graph.callsTo('/messages').length,
        },
      };
    },
  });
