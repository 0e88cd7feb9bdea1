import type { IncomingMessage, ServerResponse } from 'node:http';
import { onTestFinished } from 'vitest';
import { replyJson, startStandIn } from '../../testing/standIn';
import type { Behaviour } from './providerStandIn';

export interface Call {
  method: string;
  url: URL;
  token: string | undefined;
  /** JSON or a multipart form, whose files are Blobs. */
  body: any;
}

export type Reply = { status?: number; json: unknown } | { file: Buffer; mime: string };

async function readCall(request: IncomingMessage, bytes: Buffer): Promise<Call> {
  const type = request.headers['content-type'] ?? '';
  const content = new Response(new Uint8Array(bytes), { headers: { 'content-type': type } });
  return {
    method: request.method!,
    url: new URL(request.url!, 'http://127.0.0.1'),
    token: request.headers.authorization?.replace('Bearer ', ''),
    body: type.startsWith('multipart/')
      ? Object.fromEntries(await content.formData())
      : type === 'application/json'
        ? await content.json()
        : {},
  };
}

/** What the stand-ins for Meta and Telegram share. It listens on loopback until the test ends. */
export abstract class HttpProvider {
  url = '';
  behaviour: Behaviour = 'working';
  readonly calls: Call[] = [];
  /** Set it to answer some calls in the stand-in's place, or to delay them. */
  intercept: (call: Call) => Reply | undefined | Promise<Reply | undefined> = () => undefined;

  protected abstract answer(call: Call, response: ServerResponse): Reply | Promise<Reply>;

  async listen(atEnd: (close: () => Promise<void>) => void = onTestFinished) {
    const listener = await startStandIn(async (request, bytes, response) => {
      const call = await readCall(request, bytes);
      this.calls.push(call);
      const reply = (await this.intercept(call)) ?? (await this.answer(call, response));
      if ('file' in reply) response.writeHead(200, { 'content-type': reply.mime }).end(reply.file);
      else replyJson(response, reply.status ?? 200, reply.json);
    });
    atEnd(listener.close);
    this.url = listener.url;
    return this;
  }

  /** The calls whose path ends like this. */
  callsTo(ending: string) {
    return this.calls.filter(({ url }) => url.pathname.endsWith(ending));
  }

  protected acknowledge(json: unknown): Reply | Promise<Reply> {
    return this.behaviour === 'silent' ? new Promise(() => {}) : { json };
  }
}

export async function bytesOf(file: Blob) {
  return Buffer.from(await file.arrayBuffer());
}
