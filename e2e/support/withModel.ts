import { startLlmStandIn, type LlmStandIn } from '../../server/src/language/testing/llmStandIn';
import { test as base } from '.';

/** Tests whose server translates and drafts on a stand-in for a model server. */
export const test = base.extend<{ model: LlmStandIn }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  model: async ({}, provide) => {
    const model = await startLlmStandIn();
    await provide(model);
    await model.close();
  },
  serverOptions: ({ model }, provide) =>
    provide({ env: { LLM_URL: model.url, LLM_MODEL: 'stand-in', TRANSLATOR: 'llm' } }),
});
