import { describeAdapter } from '../testing/adapterSuite';
import { download } from '../testing/pictures';
import { startWebchat } from './testing/startWebchat';

describeAdapter('Webchat', {
  can: {
    inboundIds: true,
    inboundImages: true,
    outboundImages: 'file',
    receipts: true,
    faults: false,
    idempotent: true,
  },
  async start(options) {
    const { server, newVisitor } = await startWebchat(options);
    const visitors = [newVisitor(), newVisitor()];
    const replies = async () => {
      const threads = await Promise.all(visitors.map((visitor) => visitor.thread()));
      return threads.flatMap((thread, index) =>
        thread.filter(({ author }) => author !== 'visitor').map((reply) => ({ ...reply, customer: index + 1 })),
      );
    };
    return {
      server,
      provider: {
        write: (customer, text, serial) => visitors[customer - 1]!.write(text, String(serial)),
        writeImage: (customer, png, serial) => visitors[customer - 1]!.writeImage(png, String(serial)),
        received: async () =>
          Promise.all(
            (await replies()).map(async ({ customer, text, image }) => ({
              customer,
              text,
              image: image ? await download(image.url) : undefined,
            })),
          ),
        async confirmDelivery() {
          for (const { customer, id } of await replies()) await visitors[customer - 1]!.confirm([id]);
        },
      },
    };
  },
});
