import type { ServerResponse } from 'node:http';
import { replyJson, startStandIn } from '../../testing/standIn';

interface LlmRequest {
  authorization: string | undefined;
  model: string | undefined;
  /** The system prompt. */
  instructions: string;
  /** The last turn: for a translation, the text to translate. */
  text: string;
  /** Every turn, joined. */
  prompt: string;
}

/** Canned text, a refusal, an HTTP error, or no answer at all. */
export type LlmAnswer = string | { refusal: string } | { status: number } | { stall: true };
export type LlmScript = LlmAnswer | ((request: LlmRequest) => LlmAnswer | Promise<LlmAnswer>);

export interface LlmStandIn {
  /** The value for `LLM_URL`. */
  url: string;
  requests: LlmRequest[];
  answerWith(script: LlmScript): void;
  close(): Promise<void>;
}

function respond(response: ServerResponse, answer: LlmAnswer) {
  if (typeof answer !== 'string' && 'stall' in answer) return;
  if (typeof answer !== 'string' && 'status' in answer) return void response.writeHead(answer.status).end();
  const message = typeof answer === 'string' ? { content: answer } : { content: null, ...answer };
  replyJson(response, 200, { choices: [{ message: { role: 'assistant', ...message }, finish_reason: 'stop' }] });
}

/** An OpenAI-compatible model server on the loopback interface. */
export async function startLlmStandIn(script: LlmScript = 'Hello, where is my order?'): Promise<LlmStandIn> {
  const requests: LlmRequest[] = [];
  const server = await startStandIn(async (incoming, bytes, response) => {
    if (incoming.url !== '/v1/chat/completions') return respond(response, { status: 404 });
    const body = JSON.parse(bytes.toString()) as { model?: string; messages: { content: string }[] };
    const turns = body.messages.map(({ content }) => content);
    const request = {
      authorization: incoming.headers.authorization,
      model: body.model,
      instructions: turns[0]!,
      text: turns.at(-1)!,
      prompt: turns.join('\n'),
    };
    requests.push(request);
    respond(response, typeof script === 'function' ? await script(request) : script);
  });
  return {
    url: `${server.url}/v1`,
    requests,
    answerWith: (next) => void (script = next),
    close: server.close,
  };
}
