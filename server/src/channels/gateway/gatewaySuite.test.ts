import { startTestServer } from '../../testing/startTestServer';
import { describeAdapter } from '../testing/adapterSuite';
import { download } from '../testing/pictures';

describeAdapter('The gateway', {
  can: {
    inboundIds: true,
    inboundImages: false,
    outboundImages: 'file',
    receipts: true,
    faults: true,
    idempotent: true,
  },
  async start(options) {
    const server = await startTestServer(options);
    const gateway = await server.addGateway();
    return {
      server,
      provider: {
        write: (customer, text, serial) => gateway.write(String(customer), text, { id: `m${serial}` }),
        received: () =>
          Promise.all(
            gateway.delivered.map(async ({ to, text, attachmentUrl }) => ({
              customer: Number(to),
              text,
              image: attachmentUrl ? await download(attachmentUrl) : undefined,
            })),
          ),
        confirmDelivery: () =>
          Promise.all(gateway.delivered.map(({ id }) => gateway.post({ messageId: id, status: 'delivered' }))),
        attempts: () => gateway.attempts.length,
        behave(behaviour) {
          gateway.answer = (delivery) => {
            if (behaviour === 'refusing') return { status: 422, reason: 'The customer blocked this number' };
            if (behaviour !== 'silent') return { status: behaviour === 'down' ? 503 : 200 };
            gateway.delivered.push(delivery);
            return new Promise(() => {});
          };
        },
      },
    };
  },
});
