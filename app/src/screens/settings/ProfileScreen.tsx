import { zodResolver } from '@hookform/resolvers/zod';
import { changePasswordBody, endpoints, profileBody } from '@live-chat-crm/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { NAME_INPUT, NEW_PASSWORD_INPUT, PASSWORD_INPUT } from '../../components/accountFields';
import { leadsTo } from '../../components/returnKey';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSubmit } from '../../hooks/useSubmit';
import { call, useMe } from '../../store';
import { Button, Card, ErrorText, FormField, FormScroll, Header, Screen, toast } from '../../ui';
import { PictureCard } from './PictureCard';

const nameSchema = profileBody.pick({ displayName: true });

function NameCard(): ReactElement {
  const { displayName } = useMe();
  const form = useForm({ resolver: zodResolver(nameSchema), defaultValues: { displayName } });
  const { isDirty } = form.formState;
  const { submit, busy, problem } = useSubmit(form, async (body) => {
    const saved = await call(endpoints.updateMe, { body });
    form.reset({ displayName: saved.displayName });
    toast.success('Name saved');
  });
  useLeaveGuard(isDirty);

  return (
    <Card>
      <FormField {...NAME_INPUT} control={form.control} name="displayName" onSubmitEditing={submit} />
      <ErrorText>{problem}</ErrorText>
      {isDirty && <Button title="Save name" busy={busy} onPress={submit} />}
    </Card>
  );
}

function PasswordCard(): ReactElement {
  const form = useForm({
    resolver: zodResolver(changePasswordBody),
    defaultValues: { currentPassword: '', password: '' },
  });
  const { submit, busy, problem } = useSubmit(form, async (body) => {
    await call(endpoints.changePassword, { body });
    form.reset();
    toast.success('Password changed', { detail: 'Your other devices are signed out.' });
  });

  return (
    <Card title="Password">
      <FormField
        {...PASSWORD_INPUT}
        control={form.control}
        name="currentPassword"
        label="Current password"
        {...leadsTo(form, 'password')}
      />
      <FormField
        {...NEW_PASSWORD_INPUT}
        control={form.control}
        name="password"
        label="New password"
        onSubmitEditing={submit}
      />
      <ErrorText>{problem}</ErrorText>
      <Button title="Change password" variant="soft" busy={busy} onPress={submit} />
    </Card>
  );
}

export function ProfileScreen(): ReactElement {
  return (
    <Screen>
      <Header title="Profile" />
      <FormScroll>
        <PictureCard />
        <NameCard />
        <PasswordCard />
      </FormScroll>
    </Screen>
  );
}
