import { gatewayTransport } from './gateway/gatewayTransport';
import { metaTransport } from './meta/metaTransport';
import { smppTransport } from './smpp/smppTransport';
import { telegramTransport } from './telegram/telegramTransport';
import type { Transport } from './transport';
import { webchatTransport } from './webchat/webchatTransport';

/** The app offers them in this order. */
export const TRANSPORTS: Transport[] = [
  metaTransport,
  telegramTransport,
  webchatTransport,
  smppTransport,
  gatewayTransport,
];
