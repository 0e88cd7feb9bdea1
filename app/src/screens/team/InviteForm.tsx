import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, inviteBody, type OneTimeLink } from '@live-chat-crm/contract';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { EMAIL_INPUT } from '../../components/accountFields';
import { useSubmit } from '../../hooks/useSubmit';
import { call } from '../../store';
import { Button, ErrorText, FormField } from '../../ui';
import { LinkHandout } from './LinkHandout';
import { RoleChoice } from './RoleChoice';

export function InviteForm(): ReactElement {
  const [invite, setInvite] = useState<{ link: OneTimeLink; email: string }>();
  const form = useForm({ resolver: zodResolver(inviteBody), defaultValues: { email: '' } });
  const { submit, busy, problem } = useSubmit(form, async (body) => {
    setInvite({ link: await call(endpoints.createInvite, { body }), email: body.email });
  });

  if (invite) return <LinkHandout {...invite} />;
  return (
    <>
      <FormField
        {...EMAIL_INPUT}
        control={form.control}
        name="email"
        autoComplete="off"
        autoFocus
        onSubmitEditing={submit}
      />
      <Controller
        control={form.control}
        name="role"
        render={({ field }) => <RoleChoice value={field.value ?? 'agent'} onChange={field.onChange} />}
      />
      <ErrorText>{problem}</ErrorText>
      <Button title="Create invite link" busy={busy} onPress={submit} />
    </>
  );
}
