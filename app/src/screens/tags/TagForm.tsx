import { zodResolver } from '@hookform/resolvers/zod';
import { endpoints, tagBody, type Tag } from '@live-chat-crm/contract';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import type { z } from 'zod';
import { useSharedEdit, type SharedField } from '../../hooks/useSharedEdit';
import { useSubmit } from '../../hooks/useSubmit';
import { pick } from '../../lib/changes';
import { call, useTags } from '../../store';
import { Button, ErrorText, FormField, toast } from '../../ui';
import { ColorChoice, leastUsedColor } from './TagColors';

type TagValues = z.input<typeof tagBody>;

const FIELDS: SharedField<TagValues>[] = [
  { key: 'name', label: 'Tag name' },
  { key: 'color', label: 'Colour', read: ({ color }) => color },
];

const valuesOf = ({ name, color }: Tag): TagValues => ({ name, color });

/** Edits `tag`, or creates one. */
export function TagForm({ tag, onSaved }: { tag?: Tag; onSaved: () => void }): ReactElement {
  const tags = useTags();
  const form = useForm({
    resolver: zodResolver(tagBody),
    defaultValues: tag ? valuesOf(tag) : { name: '', color: leastUsedColor(tags) },
  });
  const changesToSave = useSharedEdit(form, {
    find: (state) => state.tags.find(({ id }) => id === tag?.id),
    valuesOf,
    fields: FIELDS,
  });
  const { submit, busy, problem } = useSubmit(form, async (body) => {
    if (tag) {
      const changed = await changesToSave();
      if (!changed) return;
      await call(endpoints.updateTag, { params: { id: tag.id }, body: pick(body, changed) });
    } else {
      await call(endpoints.createTag, { body });
    }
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
