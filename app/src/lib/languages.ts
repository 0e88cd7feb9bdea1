import { LANGUAGE_NAMES } from '@live-chat-crm/contract';

/** Codes with their names, in the names' order. */
export const LANGUAGES = Object.entries(LANGUAGE_NAMES).sort(([, a], [, b]) => a.localeCompare(b));
