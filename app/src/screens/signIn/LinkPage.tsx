import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import type { Submission } from '../../hooks/useSubmit';
import { useSession } from '../../store';
import { Button, ErrorText, Notice } from '../../ui';
import { AuthPage } from './AuthPage';
import type { OpenedLink } from './oneTimeLink';
import { hostOf } from './serverAddress';

interface Props {
  link: OpenedLink;
  title: string;
  hint: string;
  submitTitle: string;
  submission: Submission;
  children: ReactNode;
}

/** The frame of the screens that a one-time link opens. */
export function LinkPage({ link, title, hint, submitTitle, submission, children }: Props): ReactElement {
  const navigation = useNavigation();
  const signedIn = useSession((state) => state.status === 'signedIn');
  const leave = (
    <Button
      title={signedIn ? 'Back to the inbox' : 'Go to sign-in'}
      variant="plain"
      onPress={() => navigation.reset({ routes: [{ name: signedIn ? 'Tabs' : 'SignIn' }] })}
    />
  );

  if (!link.serverUrl) {
    return (
      <AuthPage title="This link is incomplete" hint="Open the whole link again, or ask your admin for a new one.">
        {leave}
      </AuthPage>
    );
  }
  return (
    <AuthPage title={title} hint={hint}>
      {Platform.OS !== 'web' && <Notice tone="accent" message={`Server: ${hostOf(link.serverUrl)}`} />}
      {signedIn && <Notice message="You are already signed in. Going on switches this device to the link's account." />}
      {children}
      <ErrorText>{submission.problem}</ErrorText>
      <Button title={submitTitle} size="large" busy={submission.busy} onPress={submission.submit} />
      {leave}
    </AuthPage>
  );
}
