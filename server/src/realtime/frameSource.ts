import type { EventFrame, ServerFrame } from '@live-chat-crm/contract';
import type { Caller } from '../auth/sessions';
import type { EventRow, EventType } from '../db/tables';

/** What one event tells a viewer: nothing, if it is out of their sight. */
export type Delivery = (viewer: Caller) => ServerFrame[];

/** Fills in events, which hold ids, with today's records. It gets a page at a time, so it can query once. */
export interface FrameSource {
  types: EventType[];
  load(events: EventRow[]): Promise<(event: EventRow) => Delivery>;
}

/** For an event that every member gets, with the record that it names. */
export function recordFrames<Item extends { id: string }>(
  type: EventType,
  loadRecords: (ids: string[]) => Promise<Item[]>,
  toFrame: (record: Item, seq: number, viewer: Caller) => EventFrame,
): FrameSource {
  return {
    types: [type],
    async load(events) {
      const records = byId(await loadRecords([...new Set(events.map((event) => event.subjectId))]));
      return ({ subjectId, seq }) => {
        const record = records.get(subjectId);
        return (viewer) => (record ? [toFrame(record, seq, viewer)] : []);
      };
    },
  };
}

/** For an event that says no more than its id. */
export function idFrames(
  type: EventType,
  toFrame: (id: string, seq: number, viewer: Caller) => EventFrame | null,
): FrameSource {
  const deliveryOf =
    ({ subjectId, seq }: EventRow): Delivery =>
    (viewer) => {
      const frame = toFrame(subjectId, seq, viewer);
      return frame ? [frame] : [];
    };
  return { types: [type], load: () => Promise.resolve(deliveryOf) };
}

export function byId<Item extends { id: string }>(items: Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}
