import { LANGUAGE_NAMES } from '@live-chat-crm/contract';
import { greetingLanguage } from './text/greetings';
import { proseOf } from './text/literals';
import type { ModelProcess, Ticket } from './worker/modelProcess';

/** How many of a customer's last messages tell their language. */
export const RECENT_MESSAGES = 5;

const SURE_LEAD = 0.05;
/** In this much text, even a narrow lead over a related language holds. */
const LONG_TEXT_CHARS = 100;

export interface Guess {
  lang: string | null;
  sure: boolean;
}

/** Tells languages. Its tables are larger than the rest of the server, so they live in a process of their own. */
export class Detector {
  constructor(private readonly worker: ModelProcess) {}

  /** A text too short to tell takes the language of the writer's `recent` ones. `sure` is about the text alone. */
  async detect(text: string, ticket: Ticket, recent: () => Promise<string[]> = async () => []): Promise<Guess> {
    const own = await this.guess(text, ticket);
    if (own.sure) return own;
    const context = (await recent()).join('\n');
    const usual = context ? await this.guess(context, ticket) : own;
    const lang = usual.sure
      ? usual.lang
      : (greetingLanguage(text) ?? greetingLanguage(context) ?? usual.lang ?? own.lang);
    return { lang, sure: false };
  }

  private async guess(text: string, ticket: Ticket): Promise<Guess> {
    const prose = proseOf(text).normalize().trim();
    if (!prose) return { lang: null, sure: false };
    const { candidates, reliable } = await this.worker.run('detect', { text: prose }, ticket);
    const [best] = candidates;
    if (!best) return { lang: null, sure: false };
    const contenders = candidates.filter(({ score }) => best.score - score < SURE_LEAD);
    if (reliable && (contenders.length === 1 || prose.length >= LONG_TEXT_CHARS))
      return { lang: best.lang, sure: true };
    // In a close call the more widely written language is likelier: Hindi before Marathi, Russian before Belarusian.
    return { lang: (contenders.find(({ lang }) => lang in LANGUAGE_NAMES) ?? best).lang, sure: false };
  }
}
