import { endpoints, type User } from '@live-chat-crm/contract';
import { useInstantSetting } from '../../hooks/useInstantSetting';
import { call, useMe } from '../../store';

type Setting = 'availability' | 'pushEnabled' | 'translateLang';

export function useMySetting<Name extends Setting>(name: Name): [User[Name], (value: User[Name]) => void] {
  return useInstantSetting(useMe()[name], (value) => call(endpoints.updateMe, { body: { [name]: value } }));
}
