import { once } from 'node:events';
import net from 'node:net';
import tls from 'node:tls';
import { PrivateAddressError, type Network } from '../../http/network';
import { ProviderError } from '../transport';
import { bindFault } from './faults';
import { Session, type Receiver } from './session';
import type { SmppSettings } from './settings';

const SMPP_3_4 = 0x34;

async function connect(settings: SmppSettings, network: Network, signal: AbortSignal): Promise<net.Socket> {
  const { host, port } = settings;
  const options = { host, port, ...network.guard(host) };
  const socket = settings.tls
    ? tls.connect({ ...options, servername: net.isIP(host) ? undefined : host })
    : net.connect(options);
  try {
    await once(socket, settings.tls ? 'secureConnect' : 'connect', { signal });
    return socket.setNoDelay();
  } catch (error) {
    socket.destroy();
    if (error instanceof PrivateAddressError) throw error;
    const { code = '' } = error as NodeJS.ErrnoException;
    throw new ProviderError(
      'temporary',
      /CERT|SSL|TLS|SIGNATURE/.test(code)
        ? `No secure connection to ${host} could be made (${code})`
        : `Cannot reach ${host} on port ${port}`,
    );
  }
}

/** Connects and binds as a transceiver. */
export async function openSession(
  settings: SmppSettings,
  network: Network,
  receive: Receiver,
  signal: AbortSignal,
): Promise<Session> {
  const { systemId, password, systemType = '' } = settings;
  const session = new Session(await connect(settings, network, signal), receive);
  const response = await session.request(
    'bind_transceiver',
    { system_id: systemId, password, system_type: systemType, interface_version: SMPP_3_4 },
    signal,
  );
  if (response?.command === 'bind_transceiver_resp' && response.command_status === 0) return session;

  await session.drop();
  throw response
    ? bindFault(response.command_status)
    : new ProviderError('temporary', `${settings.host} did not answer in SMPP. Check the port and the TLS setting`);
}
