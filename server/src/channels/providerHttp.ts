import { FormData, type Response } from 'undici';
import { readBody, type Network } from '../http/network';
import { parseJson } from './payloads';
import { ProviderError, type DownloadedMedia, type FaultKind } from './transport';

const ANSWER_BYTES = 16 * 1024 * 1024;
/** The largest file that any provider passes on. */
const MEDIA_BYTES = 100 * 1024 * 1024;

interface ApiAnswer {
  status: number;
  /** Undefined unless it is JSON. */
  json: unknown;
}

/** Calls an API whose address the operator set. With a body it is a POST. */
export async function callApi(
  network: Network,
  url: string,
  { body, token, signal }: { body?: object; token?: string; signal: AbortSignal },
): Promise<ApiAnswer> {
  const isJson = body !== undefined && !(body instanceof FormData);
  const response = await network.fetchTrusted(url, {
    method: body ? 'POST' : 'GET',
    headers: {
      ...(token && { authorization: `Bearer ${token}` }),
      ...(isJson && { 'content-type': 'application/json' }),
    },
    body: isJson ? JSON.stringify(body) : body,
    redirect: 'manual',
    signal,
  });
  return { status: response.status, json: await readBody(response, ANSWER_BYTES).then(parseJson, () => undefined) };
}

export function imageForm(fields: Record<string, string>, name: string, bytes: Buffer, mime: string): FormData {
  const form = new FormData();
  for (const [key, value] of Object.entries(fields)) form.set(key, value);
  form.set(name, new Blob([new Uint8Array(bytes)], { type: mime }), mime.replace('/', '.'));
  return form;
}

/** For a failure that comes with no error code of the provider's own. */
export function faultOfStatus(status: number): FaultKind {
  // A proxy that tires of waiting has passed the request on.
  if (status === 504) return 'unknown';
  if (status === 429 || status >= 500) return 'temporary';
  return status === 401 ? 'credentials' : 'permanent';
}

export async function readMedia(response: Response): Promise<DownloadedMedia> {
  const isTooLarge = Number(response.headers.get('content-length')) > MEDIA_BYTES;
  if (response.ok && !isTooLarge)
    return { bytes: await readBody(response, MEDIA_BYTES), mime: response.headers.get('content-type') ?? undefined };
  await response.body?.cancel();
  throw new ProviderError(faultOfStatus(response.status), 'The file could not be downloaded');
}

/** Downloads from an address in a payload. `fetch` drops the token at a redirect to another origin. */
export async function downloadMedia(
  network: Network,
  address: string,
  signal: AbortSignal,
  token?: string,
): Promise<DownloadedMedia> {
  const url = URL.parse(address);
  if (!url || !/^https?:$/.test(url.protocol) || url.username || url.password)
    throw new ProviderError('permanent', 'The file has no web address');
  return readMedia(await network.fetch(url, { headers: token ? { authorization: `Bearer ${token}` } : {}, signal }));
}
