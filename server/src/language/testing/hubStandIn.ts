import { createHash } from 'node:crypto';
import { startStandIn } from '../../testing/standIn';

interface HubStandIn {
  /** The value for `HF_ENDPOINT`. */
  url: string;
  /** Files by model id and name. Any other gets a 404. */
  models: Record<string, Record<string, Buffer>>;
  /** What happens halfway through each weights file. */
  midway: 'go on' | 'hang up once' | Promise<void>;
  honoursRanges: boolean;
  downloads: { file: string; from: number }[];
  close(): Promise<void>;
}

/** A model hub on the loopback interface. */
export async function startHubStandIn(models: HubStandIn['models']): Promise<HubStandIn> {
  const server = await startStandIn(async (request, _body, response) => {
    const [id = '', file = ''] = request.url!.slice(1).split('/resolve/main/');
    const content = hub.models[id]?.[file];
    if (!content) return response.writeHead(404).end();
    const from = hub.honoursRanges ? Number(/\d+/.exec(request.headers.range ?? '0')![0]) : 0;
    const etag = createHash('sha256').update(content).digest('hex');
    response.writeHead(from > 0 ? 206 : 200, { etag, 'content-length': content.length - from });
    if (request.method === 'HEAD') return response.end();

    hub.downloads.push({ file, from });
    if (!file.endsWith('.onnx')) return response.end(content.subarray(from));
    const middle = Math.max(from, content.length >> 1);
    await new Promise((written) => response.write(content.subarray(from, middle), written));
    if ((await hub.midway) !== 'hang up once') return response.end(content.subarray(middle));
    hub.midway = 'go on';
    response.socket?.end();
  });
  const hub: HubStandIn = {
    ...server,
    models,
    midway: 'go on',
    honoursRanges: true,
    downloads: [],
  };
  return hub;
}
