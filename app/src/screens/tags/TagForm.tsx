import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, tagBody, type Tag } from '@live-chat-crm/contract';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useSubmit } from '../../hooks/useSubmit';
import { call, useTags } from '../../store';
import { Button, ErrorText, FormField, toast } from '../../ui';
import { ColorChoice, leastUsedColor } from './TagColors';

/** Edits `tag`, or creates one. */
export function TagForm({ tag, onSaved }: { tag?: Tag; onSaved: () => void }): ReactElement {
  const tags = useTags();
  const form = useForm({
    resolver: zodResolver(tagBody),
    defaultValues: { name: tag?.name ?? '', color: tag?.color ?? leastUsedColor(tags) },
  });
  const { submit, busy, problem } = useSubmit(form, async (body) => {
    await (tag ? call(endpoints.updateTag, { params: { id: tag.id }, body }) : call(endpoints.createTag, { body }));
    // In a long or searched list, its row may be out of sight.
    toast.success('Tag saved');
    onSaved();
  });

  return (
    <>
      <FormField
        control={form.control}
        name="name"
        label="Tag name"
        autoFocus
        autoCapitalize="none"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      <Controller
        control={form.control}
        name="color"
        render={({ field }) => <ColorChoice value={field.value} onChange={field.onChange} />}
      />
      <ErrorText>{problem}</ErrorText>
      <Button title={tag ? 'Save' : 'Create tag'} busy={busy} onPress={submit} />
    </>
  );
}
