import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints } from '@live-chat-crm/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { SaveBar } from '../../components/SaveBar';
import { useCreateOnce } from '../../hooks/useCreateOnce';
import { useFinish } from '../../hooks/useFinish';
import { useSubmit } from '../../hooks/useSubmit';
import type { ScreenProps } from '../../navigation/routes';
import { call } from '../../store';
import { FormScroll, Header, Screen } from '../../ui';
import { contactFormSchema, valuesOf, type ContactForm } from './form/contactForm';
import { CustomFieldsCard } from './form/CustomFieldsCard';
import { DetailsCard } from './form/DetailsCard';

const resolver = zodResolver(contactFormSchema());

export function NewContactScreen({ navigation }: ScreenProps<'NewContact'>): ReactElement {
  const form: ContactForm = useForm({ resolver, defaultValues: valuesOf() });
  const finish = useFinish(form.formState.isDirty);
  const createOnce = useCreateOnce();
  const submission = useSubmit(form, async (body) => {
    const contact = await createOnce(
      (id) => call(endpoints.createContact, { body: { ...body, id } }),
      ({ id, updatedAt }) => call(endpoints.updateContact, { params: { id }, body: { ...body, updatedAt } }),
    );
    finish(() => navigation.replace('Contact', { contactId: contact.id }));
  });
  return (
    <Screen>
      <Header title="New contact" />
      <FormScroll>
        <DetailsCard form={form} autoFocus />
        <CustomFieldsCard form={form} />
      </FormScroll>
      <SaveBar {...submission} onCancel={() => navigation.goBack()} />
    </Screen>
  );
}
