import type { ReactElement } from 'react';
import { Header, Screen } from '../../ui';

export function SettingsTab(): ReactElement {
  return (
    <Screen>
      <Header large title="Settings" />
    </Screen>
  );
}
