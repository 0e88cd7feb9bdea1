import { lookup } from 'node:dns';
import { isIP, type LookupFunction } from 'node:net';
import ipaddr from 'ipaddr.js';
import { Agent, buildConnector, fetch, type RequestInit, type Response } from 'undici';

export class PrivateAddressError extends Error {
  constructor(host: string) {
    super(`${host} is on a private network. To allow it, add it to the server's PRIVATE_HOSTS`);
  }
}

/** No connection was made, so the request certainly did not arrive. */
export class UnreachableError extends Error {}

function bareHost(host: string): string {
  return host.toLowerCase().replace(/^\[|\]$/g, '');
}

/** The server's way out. Addresses from settings or payloads reach private networks only as PRIVATE_HOSTS allows. */
export class Network {
  private readonly allowed: Set<string>;
  private readonly guarded: Agent;
  private readonly open: Agent;

  constructor(privateHosts: string[]) {
    this.allowed = new Set(privateHosts.map(bareHost));
    this.guarded = this.createAgent((host) => this.guard(host));
    this.open = this.createAgent(() => ({}));
  }

  /** For an address from settings or a payload. Each connection is checked, so each redirect is too. */
  fetch(url: string | URL, init: RequestInit): Promise<Response> {
    return this.send(url, { ...init, dispatcher: this.guarded });
  }

  /** For an address that the operator set in the environment, such as META_API_URL. */
  fetchTrusted(url: string | URL, init: RequestInit): Promise<Response> {
    return this.send(url, { ...init, dispatcher: this.open });
  }

  /** Options for `net.connect` that check the very DNS answer that it will use. Throws for a private IP address. */
  guard(host: string): { lookup: LookupFunction } {
    const name = bareHost(host);
    if (isIP(name) && !this.mayReach(name, name)) throw new PrivateAddressError(name);
    return {
      lookup: (hostname, options, done) =>
        lookup(hostname, options, (error, found, family) => {
          if (error) return done(error, found, family);
          const addresses = typeof found === 'string' ? [found] : found.map(({ address }) => address);
          done(
            addresses.every((address) => this.mayReach(name, address)) ? null : new PrivateAddressError(name),
            found,
            family,
          );
        }),
    };
  }

  async close(): Promise<void> {
    await Promise.all([this.guarded.destroy(), this.open.destroy()]);
  }

  private mayReach(name: string, address: string): boolean {
    return this.allowed.has(name) || this.allowed.has(address) || ipaddr.process(address).range() === 'unicast';
  }

  private createAgent(optionsFor: (host: string) => { lookup?: LookupFunction }): Agent {
    return new Agent({
      connect(target, done) {
        const fail = (error: Error): void =>
          done(
            error instanceof PrivateAddressError
              ? error
              : new UnreachableError(`Cannot reach ${target.hostname}`, { cause: error }),
            null,
          );
        try {
          buildConnector(optionsFor(target.hostname))(target, (error, socket) =>
            error ? fail(error) : done(null, socket),
          );
        } catch (error) {
          fail(error as Error);
        }
      },
    });
  }

  /** `fetch` hides the reason behind "fetch failed". */
  private send(url: string | URL, init: RequestInit): Promise<Response> {
    return fetch(url, init).catch((error: Error) => {
      throw error.cause instanceof PrivateAddressError || error.cause instanceof UnreachableError ? error.cause : error;
    });
  }
}

export class BodyTooLargeError extends Error {}

/** Reads a reply's body, and gives up as soon as it passes `maxBytes`. */
export async function readBody(response: Response, maxBytes: number): Promise<Buffer> {
  const chunks: Uint8Array[] = [];
  let size = 0;
  for await (const chunk of response.body ?? []) {
    size += chunk.length;
    if (size > maxBytes) throw new BodyTooLargeError(`The reply is over ${maxBytes} bytes`);
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}
