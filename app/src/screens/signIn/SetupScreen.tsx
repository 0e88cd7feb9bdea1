import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, setupBody } from '@live-chat-crm/contract';
import Building2 from 'lucide-react-native/icons/building-2';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { EMAIL_INPUT, NAME_INPUT, NEW_PASSWORD_INPUT } from '../../components/accountFields';
import { leadsTo, submits } from '../../components/returnKey';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../navigation/routes';
import { FormField } from '../../ui';
import { LinkPage } from './LinkPage';
import { deviceLanguage, useOneTimeLink } from './oneTimeLink';

const schema = setupBody.omit({ code: true, translateLang: true });

export function SetupScreen({ route }: ScreenProps<'Setup'>): ReactElement {
  const link = useOneTimeLink(route.params);
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { workspaceName: '', displayName: '', email: '', password: '' },
  });
  const submission = useSubmit(form, (values) =>
    link.redeem((call, code) => call(endpoints.setup, { body: { ...values, code, translateLang: deviceLanguage() } })),
  );
  const field = { control: form.control, variant: 'raised' } as const;

  return (
    <LinkPage
      link={link}
      title="Create your workspace"
      hint="You will be its admin, and can invite your team next."
      submitTitle="Create workspace"
      submission={submission}
    >
      <FormField
        {...field}
        name="workspaceName"
        label="Workspace name"
        icon={Building2}
        autoComplete="organization"
        autoCapitalize="words"
        {...leadsTo(form, 'displayName')}
      />
      <FormField {...field} {...NAME_INPUT} name="displayName" {...leadsTo(form, 'email')} />
      <FormField {...field} {...EMAIL_INPUT} name="email" {...leadsTo(form, 'password')} />
      <FormField {...field} {...NEW_PASSWORD_INPUT} name="password" {...submits(submission)} />
    </LinkPage>
  );
}
