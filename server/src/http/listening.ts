import { readFileSync } from 'node:fs';
import { isIPv6, type AddressInfo } from 'node:net';
import { createSecureContext } from 'node:tls';
import type { FastifyInstance } from 'fastify';
import ipaddr from 'ipaddr.js';
import { OperatorError, type Config } from '../config';

function isLoopback(host: string): boolean {
  return host.toLowerCase() === 'localhost' || (ipaddr.isValid(host) && ipaddr.process(host).range() === 'loopback');
}

export function requireEncryption({ host, tls, trustProxy, publicUrl }: Config): void {
  if (isLoopback(host) || tls || (trustProxy && publicUrl?.startsWith('https:'))) return;
  throw new OperatorError(
    `HOST=${host} would serve plain HTTP to the network: set TLS_CERT and TLS_KEY, or put an HTTPS proxy in front and set TRUST_PROXY=true and an https PUBLIC_URL`,
  );
}

export function readTlsFiles({ certFile, keyFile }: NonNullable<Config['tls']>): { cert: Buffer; key: Buffer } {
  try {
    const files = { cert: readFileSync(certFile), key: readFileSync(keyFile) };
    createSecureContext(files);
    return files;
  } catch (error) {
    throw new OperatorError(
      `TLS_CERT and TLS_KEY must name a PEM certificate and its key: ${(error as Error).message}`,
    );
  }
}

export function publicUrlOf({ publicUrl, host, tls }: Config, port: number): string {
  const name = host === '0.0.0.0' || host === '::' ? 'localhost' : host;
  return publicUrl ?? `${tls ? 'https' : 'http'}://${isIPv6(name) ? `[${name}]` : name}:${port}`;
}

/** Returns the port, which the system chooses when PORT is 0. */
export async function listen(http: FastifyInstance, { host, port }: Config): Promise<number> {
  await http.ready();
  await http.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(
      error.code === 'EADDRINUSE'
        ? `Port ${port} is in use: stop what is using it, or set another PORT`
        : `Cannot listen on HOST=${host} and PORT=${port}: ${error.message}`,
    );
  });
  return (http.server.address() as AddressInfo).port;
}
