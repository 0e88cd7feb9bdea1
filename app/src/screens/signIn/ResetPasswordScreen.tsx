import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, resetPasswordBody } from '@live-chat-crm/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { NEW_PASSWORD_INPUT } from '../../components/accountFields';
import { submits } from '../../components/returnKey';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../navigation/routes';
import { FormField } from '../../ui';
import { LinkPage } from './LinkPage';
import { useOneTimeLink } from './oneTimeLink';

const schema = resetPasswordBody.omit({ code: true });

export function ResetPasswordScreen({ route }: ScreenProps<'ResetPassword'>): ReactElement {
  const link = useOneTimeLink(route.params);
  const form = useForm({ resolver: zodResolver(schema), defaultValues: { password: '' } });
  const submission = useSubmit(form, ({ password }) =>
    link.redeem((call, code) => call(endpoints.resetPassword, { body: { code, password } })),
  );

  return (
    <LinkPage
      link={link}
      title="Choose a new password"
      hint="This signs you in here, and out everywhere else."
      submitTitle="Save password"
      submission={submission}
    >
      <FormField
        {...NEW_PASSWORD_INPUT}
        control={form.control}
        name="password"
        label="New password"
        variant="raised"
        {...submits(submission)}
      />
    </LinkPage>
  );
}
