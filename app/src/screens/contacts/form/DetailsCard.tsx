import type { ReactElement } from 'react';
import { Card, FormField } from '../../../ui';
import { DETAIL_LABELS, type ContactForm, type Detail } from './contactForm';

export function DetailsCard({ form, autoFocus }: { form: ContactForm; autoFocus?: boolean }): ReactElement {
  const { control } = form;
  // The device's autofill knows the agent, not the customer.
  const field = (name: Detail) => ({ control, name, label: DETAIL_LABELS[name], autoComplete: 'off' }) as const;
  const leadsTo = (next: Detail) =>
    ({ enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(next) }) as const;
  return (
    <Card title="Details">
      <FormField {...field('name')} {...leadsTo('email')} autoFocus={autoFocus} autoCapitalize="words" />
      <FormField
        {...field('email')}
        {...leadsTo('phone')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        placeholder="name@example.com"
      />
      <FormField {...field('phone')} {...leadsTo('company')} inputMode="tel" placeholder="+ country code and number" />
      <FormField {...field('company')} {...leadsTo('notes')} autoCapitalize="words" />
      <FormField {...field('notes')} multiline placeholder="Only your team sees these" />
    </Card>
  );
}
