import { z } from 'zod';
import type { Services } from '../../services';
import { callApi } from '../providerHttp';
import { graphErrorSchema, toGraphFault } from './graphErrors';
import type { MetaLink } from './settings';

const VERSION = 'v26.0';
const failureSchema = z.object({ error: graphErrorSchema });

/** Meta's Graph API, as one channel, for the length of one errand. */
export class Graph {
  readonly origin: string;

  constructor(
    readonly link: MetaLink,
    readonly services: Services,
    readonly signal: AbortSignal,
  ) {
    this.origin = link.type === 'instagram' ? services.config.instagramApiUrl : services.config.metaApiUrl;
  }

  /** Reads a node: an account, a customer or a file. */
  get(id: string, query?: Record<string, string>): Promise<unknown> {
    return this.request(`/${VERSION}/${encodeURIComponent(id)}${query ? `?${new URLSearchParams(query)}` : ''}`);
  }

  /** Posts to an edge of the channel's own account. */
  post(edge: string, body: object): Promise<unknown> {
    return this.request(`/${VERSION}/${this.link.settings.accountId}/${edge}`, body);
  }

  async request(path: string, body?: object): Promise<unknown> {
    const { status, json } = await callApi(this.services.network, this.origin + path, {
      body,
      token: this.link.settings.accessToken,
      signal: this.signal,
    });
    const error = failureSchema.safeParse(json).data?.error;
    if (error || status >= 300) throw toGraphFault(error ?? {}, status);
    return json;
  }
}
