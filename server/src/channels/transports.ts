import { gatewayTransport } from './gateway/gatewayTransport';
import type { Transport } from './transport';
import { webchatTransport } from './webchat/webchatTransport';

/** The app offers them in this order. */
export const TRANSPORTS: Transport[] = [webchatTransport, gatewayTransport];
