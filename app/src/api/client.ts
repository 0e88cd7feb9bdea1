import {
  fillPath,
  type BodyInput,
  type Endpoint,
  type ParamsOf,
  type QueryInput,
  type ReplyOf,
} from '@live-chat-crm/contract';
import axios from 'axios';
import { RequestError } from './errors';

const TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 180_000;

/** A browser uploads a Blob; React Native reads the file at `uri`. */
export type UploadFile = Blob | { uri: string; name: string; type: string };

type CallOptions<E extends Endpoint> = {
  query?: QueryInput<E>;
  signal?: AbortSignal;
  timeoutMs?: number;
} & (keyof ParamsOf<E> extends never ? unknown : { params: ParamsOf<E> }) &
  (E extends { body: unknown } ? { body: BodyInput<E> } : unknown) &
  (E extends { upload: true } ? { file: UploadFile } : unknown);

type CallArguments<E extends Endpoint> =
  object extends CallOptions<E> ? [options?: CallOptions<E>] : [options: CallOptions<E>];

/** Calls one route of the contract. It rejects with a `RequestError`. */
export type Call = <E extends Endpoint>(endpoint: E, ...options: CallArguments<E>) => Promise<ReplyOf<E>>;

/** The options of any route, for code that serves them all. */
export interface AnyCallOptions {
  params?: Record<string, string>;
  query?: unknown;
  body?: unknown;
  file?: UploadFile;
  signal?: AbortSignal;
  timeoutMs?: number;
}
export type AnyCall = (endpoint: Endpoint, options?: AnyCallOptions) => Promise<unknown>;

function multipart(file: UploadFile): FormData {
  const form = new FormData();
  form.append('file', file as Blob);
  return form;
}

export function createCall(serverUrl: string, token?: string): Call {
  const http = axios.create({ baseURL: serverUrl, headers: token ? { Authorization: `Bearer ${token}` } : {} });

  const call: AnyCall = async (endpoint, { params, query, body, file, signal, timeoutMs } = {}) => {
    const { status, data } = await http
      .request<unknown>({
        method: endpoint.method,
        url: fillPath(endpoint.path, params),
        params: query,
        data: file ? multipart(file) : body,
        // Left alone, axios labels an empty body, and React Native's FormData, as a URL-encoded form.
        headers: body ? {} : { 'Content-Type': file ? 'multipart/form-data' : false },
        timeout: timeoutMs ?? (file ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS),
        signal,
        validateStatus: null,
      })
      .catch(() => Promise.reject(new RequestError(0)));
    if (status >= 300) throw new RequestError(status, data);
    if (!endpoint.reply) return undefined;

    // A Wi-Fi sign-in page answers 200 too, and must not pass for the server.
    const reply = endpoint.reply.safeParse(data);
    if (!reply.success) throw new RequestError(0);
    return reply.data;
  };
  return call as Call;
}
