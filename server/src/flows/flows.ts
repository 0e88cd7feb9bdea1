import type { FlowStep, FlowTrigger, SmartFlow } from '@live-chat-crm/contract';
import { preparedFirst } from '../db/prepared';
import type { Db, Flag } from '../db/tables';
import { notFound } from '../http/apiError';
import type { FlowRow } from './rows';

export type Step = FlowStep & { id: string };

/** A flow, with all that it takes to run it. */
export interface Flow extends SmartFlow {
  steps: Step[];
  lastStepId: number;
  /** The workspace has suspended all of its flows. */
  suspended: boolean;
}

export function toSmartFlow(row: FlowRow): SmartFlow & { steps: Step[] } {
  return {
    id: row.id,
    workspaceId: row.workspaceId,
    name: row.name,
    description: row.description,
    active: row.active === 1,
    trigger: JSON.parse(row.startsOn) as FlowTrigger,
    stopOnReply: row.stopOnReply === 1,
    steps: JSON.parse(row.steps) as Step[],
  };
}

export function toFlow(row: FlowRow & { flowsSuspended: Flag }): Flow {
  return { ...toSmartFlow(row), lastStepId: row.lastStepId, suspended: row.flowsSuspended === 1 };
}

const findFlowRow = preparedFirst((db, id: string) =>
  db
    .selectFrom('flows')
    .innerJoin('workspaces', 'workspaces.id', 'flows.workspaceId')
    .selectAll('flows')
    .select('flowsSuspended')
    .where('flows.id', '=', id),
);

export async function findFlow(db: Db, workspaceId: string, id: string): Promise<Flow | undefined> {
  const row = await findFlowRow(db, id);
  return row?.workspaceId === workspaceId ? toFlow(row) : undefined;
}

export async function requireFlow(db: Db, workspaceId: string, id: string): Promise<Flow> {
  const flow = await findFlow(db, workspaceId, id);
  if (!flow) throw notFound('The flow');
  return flow;
}
