import type { ReactElement } from 'react';
import { leadsTo } from '../../../components/returnKey';
import { Card, FormField } from '../../../ui';
import { DETAIL_LABELS, type ContactForm, type Detail } from './contactForm';

export function DetailsCard({ form, autoFocus }: { form: ContactForm; autoFocus?: boolean }): ReactElement {
  const { control } = form;
  // The device's autofill knows the agent, not the customer.
  const field = (name: Detail) => ({ control, name, label: DETAIL_LABELS[name], autoComplete: 'off' }) as const;
  return (
    <Card title="Details">
      <FormField {...field('name')} {...leadsTo(form, 'email')} autoFocus={autoFocus} autoCapitalize="words" />
      <FormField
        {...field('email')}
        {...leadsTo(form, 'phone')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        placeholder="Add an email address"
      />
      <FormField
        {...field('phone')}
        {...leadsTo(form, 'company')}
        inputMode="tel"
        placeholder="Add a number, with country code"
      />
      <FormField {...field('company')} {...leadsTo(form, 'notes')} autoCapitalize="words" placeholder="Add a company" />
      <FormField {...field('notes')} multiline placeholder="Only your team sees these" />
    </Card>
  );
}
