import { baseLanguage } from '@live-chat-crm/contract';
import { useSynced } from '../../../store';

export function useReadingLanguage(): string {
  return useSynced(({ me }) => baseLanguage(me.translateLang));
}
