import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useSession } from '../../store';
import { CredentialsForm } from './CredentialsForm';
import { ServerForm } from './ServerForm';

/** A phone asks once which server to use. The web build belongs to the server that it came from. */
export function SignInScreen(): ReactElement {
  const serverUrl = useSession((state) => state.serverUrl);
  const [changing, setChanging] = useState(false);
  if (!serverUrl || changing) return <ServerForm current={serverUrl} onChosen={() => setChanging(false)} />;
  return (
    <CredentialsForm
      serverUrl={serverUrl}
      onChangeServer={Platform.OS === 'web' ? undefined : () => setChanging(true)}
    />
  );
}
