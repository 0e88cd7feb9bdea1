import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints } from '@live-chat-crm/contract';
import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { createCall, hasStatus, NO_CONNECTION } from '../../api';
import { setServerUrl } from '../../store';
import { Button, FormField } from '../../ui';
import { AuthPage } from './AuthPage';
import { hostOf, readOneTimeLink, serverAddressField } from './serverAddress';

const schema = z.object({ server: serverAddressField });

interface Props {
  current: string | null;
  onChosen: () => void;
}

export function ServerForm({ current, onChosen }: Props): ReactElement {
  const navigation = useNavigation();
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { server: hostOf(current ?? '') } });

  // The address must prove to be one of our servers before it is trusted with a password.
  const submit = form.handleSubmit(async ({ server }) => {
    try {
      await createCall(server)(endpoints.health);
    } catch (error) {
      const message = hasStatus(error, 0) ? NO_CONNECTION : 'No Live Chat CRM server answers at this address';
      return form.setError('server', { message });
    }
    const link = readOneTimeLink(form.getValues('server'));
    await setServerUrl(server);
    onChosen();
    if (link) navigation.navigate(link.screen, link.params);
  });

  return (
    <AuthPage
      title="Find your team"
      hint="Enter your team's server address, or paste the link that your admin sent you."
    >
      <FormField
        control={form.control}
        name="server"
        label="Server address"
        placeholder="crm.example.com"
        icon={Globe}
        variant="raised"
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
        onSubmitEditing={() => void submit()}
      />
      <Button title="Continue" size="large" busy={form.formState.isSubmitting} onPress={() => void submit()} />
      {current ? <Button title="Cancel" variant="plain" onPress={onChosen} /> : null}
    </AuthPage>
  );
}
