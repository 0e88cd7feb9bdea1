import type { ChatTurn, Generated } from '../worker/jobs';
import type { Ticket } from '../worker/modelProcess';

export interface Pair {
  /** Null when the language could not be told. */
  source: string | null;
  target: string;
}

export interface Translator {
  /** Whether this pair works now, with no download. Without a pair: whether any does. */
  isReady(pair?: Pair): boolean;
  translate(text: string, pair: Pair, ticket: Ticket): Promise<string>;
}

export interface ChatLimits {
  maxTokens: number;
  timeoutMs: number;
}

export interface ChatModel {
  /** How much conversation it can read and still answer in time. Bytes follow tokens in every script. */
  readonly promptBytes: number;
  chat(turns: ChatTurn[], limits: ChatLimits): Promise<Generated>;
}
