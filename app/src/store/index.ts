export type { ConnectionState, InboxView, OutboxEntry, Outgoing, ThreadMessage } from '../sync';
export * from './contacts';
export * from './conversations';
export * from './directory';
export * from './session';
export * from './threads';
export * from './useLoad';
export * from './usePager';
export * from './useSynced';
