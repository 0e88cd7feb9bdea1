import { describeAdapter } from '../testing/adapterSuite';
import { CHAT_ID, startTelegram } from './testing/startTelegram';

describeAdapter('Telegram', {
  can: {
    inboundIds: true,
    inboundImages: true,
    outboundImages: 'file',
    receipts: false,
    faults: true,
    idempotent: false,
  },
  async start(options) {
    const { server, telegram, write } = await startTelegram({}, options);
    return {
      server,
      provider: {
        write: (customer, text, serial) => write(serial, text, CHAT_ID + customer),
        writeImage(customer, png, serial) {
          telegram.files.set('large', png);
          const photo = [
            { file_id: 'large', width: 40, height: 30 },
            { file_id: 'small', width: 4, height: 3 },
          ];
          return write(serial, { photo }, CHAT_ID + customer);
        },
        received: () => telegram.sent.map(({ chatId, text, image }) => ({ customer: chatId - CHAT_ID, text, image })),
        behave: (behaviour) => (telegram.behaviour = behaviour),
        attempts: () => telegram.callsTo('/sendMessage').length,
      },
    };
  },
});
