import type {
  ErrorReply,
  Page,
  VisitorDetails,
  VisitorMessage,
  VisitorReceipts,
  VisitorText,
  WebchatProfile,
} from '@live-chat-crm/contract';
import type { Memory } from './memory';

const TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 180_000;

export class ServerError extends Error {
  constructor(
    readonly status: number,
    readonly reply: ErrorReply['error'],
    readonly retryAfterMs: number,
  ) {
    super(reply.message);
  }
}

/** The server said no, and would again. Any other failure is worth another try. */
export function isRefusal(error: unknown): error is ServerError {
  return error instanceof ServerError && error.status < 500 && error.status !== 429;
}

export class Api {
  constructor(
    private readonly baseUrl: string,
    private readonly memory: Memory,
  ) {}

  profile(): Promise<WebchatProfile> {
    return this.request('profile', {});
  }

  messages(cursor?: string): Promise<Page<VisitorMessage>> {
    return this.request(cursor ? `messages?cursor=${cursor}` : 'messages', { headers: this.credentials() });
  }

  sendText(message: VisitorText): Promise<void> {
    return this.post('messages', message);
  }

  sendImage(id: string, image: Blob): Promise<void> {
    const body = new FormData();
    body.set('file', image, 'image');
    return this.request(`images/${id}`, { method: 'POST', headers: this.credentials(), body }, UPLOAD_TIMEOUT_MS);
  }

  sendDetails(details: VisitorDetails): Promise<void> {
    return this.post('details', details);
  }

  sendReceipts(receipts: VisitorReceipts): Promise<void> {
    return this.post('receipts', receipts);
  }

  /** A browser cannot set a socket's headers, and a URL would put the secret in logs. */
  openSocket(): WebSocket {
    return new WebSocket(`${this.baseUrl.replace('http', 'ws')}socket`, ['bearer', this.memory.get('secret') ?? '']);
  }

  private credentials(): Record<string, string> {
    return { authorization: `Bearer ${this.memory.get('secret')}` };
  }

  private post(path: string, body: object): Promise<void> {
    const headers = { ...this.credentials(), 'content-type': 'application/json' };
    return this.request(path, { method: 'POST', headers, body: JSON.stringify(body) });
  }

  private async request<Reply>(path: string, init: RequestInit, timeoutMs = TIMEOUT_MS): Promise<Reply> {
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), timeoutMs);
    try {
      const response = await fetch(this.baseUrl + path, { ...init, credentials: 'omit', signal: deadline.signal });
      const reply: unknown = response.status === 204 ? undefined : await response.json();
      if (response.ok) return reply as Reply;
      const retryAfterMs = Number(response.headers.get('retry-after')) * 1000;
      throw new ServerError(response.status, (reply as ErrorReply).error, retryAfterMs);
    } finally {
      clearTimeout(timer);
    }
  }
}
