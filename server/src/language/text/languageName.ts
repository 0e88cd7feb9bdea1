import { LANGUAGE_NAMES } from '@live-chat-crm/contract';

export function languageName(lang: string): string {
  return LANGUAGE_NAMES[lang] ?? new Intl.DisplayNames('en', { type: 'language' }).of(lang) ?? lang;
}
