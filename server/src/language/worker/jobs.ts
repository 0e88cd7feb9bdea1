/** An unused model is unloaded after this long, and an unused process ends. */
export const IDLE_MS = 10 * 60_000;

export interface ChatTurn {
  role: 'system' | 'user';
  content: string;
}

interface Ranking {
  /** The likeliest first. */
  candidates: { lang: string; score: number }[];
  reliable: boolean;
}

export interface Generated {
  text: string;
  /** False when a limit stopped the model before it was done. */
  finished: boolean;
}

/** What a model process can be asked. */
export interface Jobs {
  detect(input: { text: string }): Promise<Ranking>;
  translate(input: { folder: string; prefix: string; text: string }): Promise<Generated>;
  chat(input: { folder: string; turns: ChatTurn[]; maxTokens: number; stopAt: number }): Promise<Generated>;
}

export type JobKind = keyof Jobs;
export type JobInput<Kind extends JobKind> = Parameters<Jobs[Kind]>[0];
export type JobOutput<Kind extends JobKind> = Awaited<ReturnType<Jobs[Kind]>>;

export interface JobRequest<Kind extends JobKind = JobKind> {
  kind: Kind;
  input: JobInput<Kind>;
}

export type JobReply = { output: unknown } | { error: string };
