import { gatewayTransport } from './gateway/gatewayTransport';
import type { Transport } from './transport';

/** The app offers them in this order. */
export const TRANSPORTS: Transport[] = [gatewayTransport];
