import { zodResolver } from '@hookform/resolvers/zod';
import { acceptInviteBody, endpoints } from '@live-chat-crm/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { NAME_INPUT, NEW_PASSWORD_INPUT } from '../../components/accountFields';
import { leadsTo, submits } from '../../components/returnKey';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../navigation/routes';
import { FormField } from '../../ui';
import { LinkPage } from './LinkPage';
import { deviceLanguage, useOneTimeLink } from './oneTimeLink';

const schema = acceptInviteBody.pick({ displayName: true, password: true });

export function InviteScreen({ route }: ScreenProps<'Invite'>): ReactElement {
  const link = useOneTimeLink(route.params);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { displayName: '', password: '' } });
  const submission = useSubmit(form, (values) =>
    link.redeem((call, code) =>
      call(endpoints.acceptInvite, { body: { ...values, code, translateLang: deviceLanguage() } }),
    ),
  );
  const field = { control: form.control, variant: 'raised' } as const;

  return (
    <LinkPage
      link={link}
      title="Join your team"
      hint="Choose a password. You will sign in with it and the email address that was invited."
      submitTitle="Join"
      submission={submission}
    >
      <FormField {...field} {...NAME_INPUT} name="displayName" {...leadsTo(form, 'password')} />
      <FormField {...field} {...NEW_PASSWORD_INPUT} name="password" {...submits(submission)} />
    </LinkPage>
  );
}
