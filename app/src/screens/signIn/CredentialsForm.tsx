import { zodResolver } from '@hookform/resolvers/zod';
import { loginBody } from '@live-chat-crm/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { explain, hasStatus, NO_CONNECTION } from '../../api';
import { EMAIL_INPUT, PASSWORD_INPUT } from '../../components/accountFields';
import { useSubmit } from '../../hooks/useSubmit';
import { signIn, useSession } from '../../store';
import { Button, ErrorText, FormField, Notice, Text } from '../../ui';
import { AuthPage } from './AuthPage';
import { hostOf } from './serverAddress';

function explainSignIn(error: unknown): string {
  if (hasStatus(error, 401)) return 'Wrong email or password';
  if (hasStatus(error, 403)) return 'Ask your admin for an invite';
  // A proxy answers for a server that is down.
  return hasStatus(error, 502, 503, 504) ? NO_CONNECTION : explain(error);
}

interface Props {
  serverUrl: string;
  onChangeServer?: () => void;
}

export function CredentialsForm({ serverUrl, onChangeServer }: Props): ReactElement {
  const expiredEmail = useSession((state) => state.expiredEmail);
  const form = useForm({
    resolver: zodResolver(loginBody),
    defaultValues: { email: expiredEmail ?? '', password: '' },
  });
  const { submit, busy, problem } = useSubmit(form, signIn, explainSignIn);
  const field = { control: form.control, variant: 'raised' } as const;

  return (
    <AuthPage title="Welcome back" hint="Sign in to answer your customers.">
      {expiredEmail ? <Notice tone="accent" message="You were signed out. Sign in again to carry on." /> : null}
      <FormField
        {...field}
        {...EMAIL_INPUT}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField {...field} {...PASSWORD_INPUT} name="password" enterKeyHint="go" onSubmitEditing={submit} />
      <ErrorText>{problem}</ErrorText>
      <Button title="Sign in" size="large" busy={busy} onPress={submit} />
      <Text variant="preview" color="secondText" centered>
        Your admin can reset a forgotten password.
      </Text>
      {onChangeServer && (
        <Button
          title={`${hostOf(serverUrl)} · Change`}
          label="Change server"
          variant="plain"
          size="small"
          onPress={onChangeServer}
        />
      )}
    </AuthPage>
  );
}
