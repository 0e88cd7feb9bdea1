import { baseLanguage, endpoints } from '@live-chat-crm/contract';
import { ApiError, invalid, notFound } from '../http/apiError';
import { findVisibleConversation, requireVisibleConversation } from '../inbox/conversations';
import { findMessage } from '../inbox/messages';
import type { Feature, Services } from '../services';
import { readWorkspace } from '../team/workspaces';
import { draftReply, spokenMessages } from './drafts';
import { interpret } from './interpreter';
import { createLanguageTools } from './languageTools';
import { MessageTranslations, recentTexts } from './messageTranslations';
import { TranslateAhead } from './translateAhead';

const MAX_REQUESTS_AT_ONCE = 200;
const TAP = { urgent: true };

export function languageFeature(services: Services): Feature {
  const { config, database, log } = services;
  const tools = createLanguageTools(config);
  const translations = new MessageTranslations(database, tools);
  const ahead = new TranslateAhead(services, tools.translator, translations);
  let requests = 0;

  /** Bounds the work that waits for a model, and turns a model's fault into a 503 that says `failure`. */
  async function withModel<Result>(failure: string, work: () => Promise<Result>): Promise<Result> {
    if (requests >= MAX_REQUESTS_AT_ONCE)
      throw new ApiError('too_fast', 'The language models are busy. Try again shortly');
    requests++;
    try {
      return await work();
    } catch (err) {
      if (err instanceof ApiError) throw err;
      log.warn({ err }, failure);
      throw new ApiError('model_failed', failure);
    } finally {
      requests--;
    }
  }

  return {
    hooks: { messageArrived: (tx, arrival) => tx.afterCommit(() => ahead.add(arrival)) },

    routes(router) {
      router.handle(endpoints.translate, async ({ caller, body }) => {
        const message = await findMessage(database.read, body.messageId);
        if (!message || !(await findVisibleConversation(database.read, caller, message.conversationId))) {
          throw notFound('The message');
        }
        const target = baseLanguage(body.targetLang ?? caller.translateLang);
        const corrected = body.sourceLang && baseLanguage(body.sourceLang);
        const order = { workspaceId: caller.workspaceId, message, target, corrected };
        return withModel("Couldn't translate this message", () => translations.translate(order, true));
      });

      router.handle(endpoints.translateDraft, ({ caller, body: { text, targetLang } }) =>
        withModel("Couldn't translate your reply", async () => {
          const target = baseLanguage(targetLang);
          const own = baseLanguage(caller.translateLang);
          const guess = await tools.detector.detect(text, TAP);
          // A reply too short to tell is in the agent's own language.
          const source = guess.sure || own === target ? guess : { lang: own, sure: false };
          return interpret(tools.translator, { text, source, target }, TAP);
        }),
      );

      router.handle(endpoints.getContactLanguage, async ({ caller, params }) => {
        const { id } = await requireVisibleConversation(database.read, caller, params.id);
        const text = (await recentTexts(database.read, id)).join('\n');
        return withModel("Couldn't tell the language", async () => ({
          lang: (await tools.detector.detect(text, TAP)).lang,
        }));
      });

      router.handle(endpoints.draftReply, async ({ caller, body }) => {
        const messages = spokenMessages(body.messages);
        if (messages.length === 0) throw invalid('messages', 'There is no message to reply to');
        const { name: businessName, businessDescription } = await readWorkspace(database.read, caller.workspaceId);
        const request = { contactName: body.contactName, messages, businessName, businessDescription };
        return { text: await withModel("Couldn't draft a reply", () => draftReply(tools, request)) };
      });
    },

    stop() {
      tools.close();
      return ahead.stop();
    },
  };
}
