import { baseLanguage } from '@live-chat-crm/contract';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { LANGUAGES } from '../../lib/languages';
import { chooseAppearance, useAppearance } from '../../theme';
import { RowGroup } from '../../ui';
import { ChoiceSetting } from './ChoiceSetting';
import { useMySetting } from './useMySetting';

const APPEARANCES = [
  ['system', 'System'],
  ['light', 'Light'],
  ['dark', 'Dark'],
] as const;

export function Preferences(): ReactElement {
  const [language, setLanguage] = useMySetting('translateLang');
  const appearance = useAppearance((state) => state.choice);
  return (
    <RowGroup title="Preferences">
      <ChoiceSetting
        icon={Languages}
        title="Translation language"
        choices={LANGUAGES}
        value={baseLanguage(language)}
        onChange={setLanguage}
      />
      <ChoiceSetting
        icon={SunMoon}
        title="Appearance"
        choices={APPEARANCES}
        value={appearance}
        onChange={chooseAppearance}
      />
    </RowGroup>
  );
}
