import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, loginBody } from '@live-chat-crm/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { explain, hasStatus, NO_CONNECTION } from '../../api';
import { EMAIL_INPUT, PASSWORD_INPUT } from '../../components/accountFields';
import { leadsTo, submits } from '../../components/returnKey';
import { useSubmit } from '../../hooks/useSubmit';
import { call, signIn, useSession } from '../../store';
import { ignoreFailure } from '../../sync';
import { Button, ErrorText, FormField, Notice, Text } from '../../ui';
import { AuthPage } from './AuthPage';
import { hostOf } from './serverAddress';

function explainSignIn(error: unknown): string {
  if (hasStatus(error, 401)) return 'Wrong email or password';
  if (hasStatus(error, 403)) return 'Ask your admin for an invite';
  // A proxy answers for a server that is down.
  return hasStatus(error, 502, 503, 504) ? NO_CONNECTION : explain(error);
}

/** False too while the server cannot be reached, which a sign-in then reports. */
function useAwaitsSetup(): boolean {
  const [awaitsSetup, setAwaitsSetup] = useState(false);
  useEffect(() => {
    call(endpoints.health).then((reply) => setAwaitsSetup(reply.awaitsSetup === true), ignoreFailure);
  }, []);
  return awaitsSetup;
}

interface Props {
  serverUrl: string;
  onChangeServer?: () => void;
}

export function CredentialsForm({ serverUrl, onChangeServer }: Props): ReactElement {
  const expiredEmail = useSession((state) => state.expiredEmail);
  const awaitsSetup = useAwaitsSetup();
  const form = useForm({
    resolver: zodResolver(loginBody),
    defaultValues: { email: expiredEmail ?? '', password: '' },
  });
  const { submit, busy, problem } = useSubmit(form, signIn, explainSignIn);
  const field = { control: form.control, variant: 'raised' } as const;

  return (
    <AuthPage title="Welcome back" hint="Sign in to answer your customers.">
      {awaitsSetup && (
        <Notice
          tone="accent"
          message="This server has no workspace yet. Open the set-up link that it printed when it started."
        />
      )}
      {expiredEmail ? <Notice tone="accent" message="You were signed out. Sign in again to carry on." /> : null}
      <FormField {...field} {...EMAIL_INPUT} name="email" {...leadsTo(form, 'password')} />
      <FormField {...field} {...PASSWORD_INPUT} name="password" {...submits({ submit })} />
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
