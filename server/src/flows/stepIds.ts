import type { FlowStep } from '@live-chat-crm/contract';
import type { Step } from './flows';

/** For each step of an edit, the old step that it is, if any. */
type Matches = (Step | undefined)[];

function contentOf(step: FlowStep): string {
  if (step.type === 'send') return `send ${step.text}`;
  return step.type === 'wait' ? `wait ${step.seconds}` : `tag ${step.tagId}`;
}

function matchByIds(old: Step[], edited: FlowStep[]): Matches {
  const matches: Matches = [];
  for (const { id, type } of edited)
    matches.push(old.find((step) => step.id === id && step.type === type && !matches.includes(step)));
  return matches;
}

/** The longest common subsequence, as in a diff. Of equal steps, the earlier is taken. */
function matchUnchanged(old: Step[], edited: FlowStep[]): Matches {
  const [oldContents, newContents] = [old.map(contentOf), edited.map(contentOf)];
  const lengths = new Map<number, number>();
  const cell = (from: number, to: number): number => from * (edited.length + 1) + to;
  const common = (from: number, to: number): number => lengths.get(cell(from, to)) ?? 0;
  for (let from = old.length - 1; from >= 0; from -= 1) {
    for (let to = edited.length - 1; to >= 0; to -= 1) {
      const isSame = oldContents[from] === newContents[to];
      const length = isSame ? common(from + 1, to + 1) + 1 : Math.max(common(from + 1, to), common(from, to + 1));
      lengths.set(cell(from, to), length);
    }
  }

  const matches: Matches = edited.map(() => undefined);
  for (let from = 0, to = 0; from < old.length && to < edited.length;) {
    if (oldContents[from] === newContents[to]) matches[to++] = old[from++];
    else if (common(from + 1, to) >= common(from, to + 1)) from += 1;
    else to += 1;
  }
  return matches;
}

/** Unchanged steps first, then moved ones, then each that stands where one of its type has gone. */
function matchByContent(old: Step[], edited: FlowStep[]): Matches {
  const unchanged = matchUnchanged(old, edited);
  const matches = [...unchanged];
  const isFree = (step: Step): boolean => !matches.includes(step);
  for (const [index, step] of edited.entries())
    matches[index] ??= old.find((candidate) => isFree(candidate) && contentOf(candidate) === contentOf(step));

  for (const [index, { type }] of edited.entries()) {
    const before = unchanged.slice(0, index).findLast(Boolean);
    const after = unchanged.slice(index).find(Boolean);
    const gap = old.slice(before ? old.indexOf(before) + 1 : 0, after && old.indexOf(after));
    matches[index] ??= gap.find((candidate) => isFree(candidate) && candidate.type === type);
  }
  return matches;
}

/**
 * Gives each step of an edit its id, by which subscribers keep their place. An edit that sends ids back is taken at
 * its word; one that sends none is compared with the old steps.
 */
export function identifySteps(
  old: { steps: Step[]; lastStepId: number },
  edited: FlowStep[],
): { steps: Step[]; lastStepId: number } {
  const byIds = matchByIds(old.steps, edited);
  const matches = byIds.some(Boolean) ? byIds : matchByContent(old.steps, edited);
  let { lastStepId } = old;
  const steps = edited.map((step, index) => ({ ...step, id: matches[index]?.id ?? String((lastStepId += 1)) }));
  return { steps, lastStepId };
}
