import { describeAdapter } from '../testing/adapterSuite';
import { utf16 } from './testing/smscStandIn';
import { startSms } from './testing/startSms';

const NUMBER_PREFIX = '44770090000';

describeAdapter('SMPP', {
  can: {
    inboundIds: false,
    inboundImages: false,
    outboundImages: 'link',
    receipts: true,
    faults: true,
    idempotent: false,
  },
  async start(options) {
    const { server, smsc } = await startSms({}, options);
    return {
      server,
      provider: {
        write: (customer, text) => smsc.deliver(utf16(text), { source_addr: NUMBER_PREFIX + customer, data_coding: 8 }),
        received: () => smsc.texts.map(({ to, text }) => ({ customer: Number(to.replace(NUMBER_PREFIX, '')), text })),
        confirmDelivery: () => Promise.all(smsc.submits.map(({ id }) => smsc.sendReceipt(id))),
        behave: (behaviour) => void (smsc.behaviour = behaviour),
        attempts: () => smsc.count('submit_sm'),
      },
    };
  },
});
