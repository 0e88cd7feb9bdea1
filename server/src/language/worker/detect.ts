import type { Jobs } from './jobs';

export const detect: Jobs['detect'] = async ({ text }) => {
  const { eld } = await import('eld/medium');
  const result = eld.detect(text);
  return {
    // The detector has one profile for Malay and Indonesian, and far more customers write the latter.
    candidates: Object.entries(result.getScores()).map(([lang, score]) => ({
      lang: lang === 'ms' ? 'id' : lang,
      score,
    })),
    reliable: result.isReliable(),
  };
};
