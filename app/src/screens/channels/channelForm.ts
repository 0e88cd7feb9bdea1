import {
  CHANNEL_NAMES,
  newChannelBody,
  type Channel,
  type ChannelType,
  type SettingField,
} from '@live-chat-crm/contract';
import type { Control } from 'react-hook-form';
import { z } from 'zod';
import type { SharedField } from '../../hooks/useSharedEdit';
import { pick } from '../../lib/changes';
import { readList, readNumber } from '../../lib/typedInput';

type Typed = string | boolean;

interface ChannelValues {
  label: string;
  settings: Record<string, Typed>;
}

interface ChannelBody {
  label: string;
  settings: Record<string, unknown>;
}

export type ChannelControl = Control<ChannelValues, unknown, ChannelBody>;

function asTyped({ kind, choices }: SettingField, stored: unknown): Typed {
  if (kind === 'switch') return stored === true;
  if (Array.isArray(stored)) return stored.join('\n');
  return String(stored ?? choices?.[0]?.value ?? '');
}

export function channelValues(type: ChannelType, fields: SettingField[], channel?: Channel): ChannelValues {
  return {
    label: channel?.label ?? CHANNEL_NAMES[type],
    settings: Object.fromEntries(fields.map((field) => [field.key, asTyped(field, channel?.settings[field.key])])),
  };
}

export function sharedFields(fields: SettingField[]): SharedField<ChannelValues>[] {
  return [{ key: 'label', label: 'Name' }, ...fields.map(({ key, label }) => ({ key: `settings.${key}`, label }))];
}

/** Sending settings makes the channel connect again, which a new name does not call for. */
export function changesIn({ label, settings }: ChannelBody, changed: string[]): Partial<ChannelBody> {
  const edited = Object.entries(settings).filter(([key]) => changed.includes(`settings.${key}`));
  return { ...pick({ label }, changed), ...(edited.length > 0 && { settings: Object.fromEntries(edited) }) };
}

/** Null clears a setting. */
function asSetting({ kind }: SettingField, typed: Typed): unknown {
  if (typeof typed === 'boolean') return typed;
  if (typed.trim() === '') return null;
  if (kind === 'list') return readList(typed);
  return kind === 'number' ? readNumber(typed) : typed.trim();
}

/** The server never shows a secret again, so with `keepsSecrets` a blank one is left out, and stays as it is. */
export function channelFormSchema(
  fields: SettingField[],
  keepsSecrets: boolean,
): z.ZodType<ChannelBody, ChannelValues> {
  const settings = z.custom<ChannelValues['settings']>().transform((typed, context) => {
    const read: ChannelBody['settings'] = {};
    for (const field of fields) {
      const { key, label, kind, optional } = field;
      const value = asSetting(field, typed[key] ?? '');
      if (value === null && kind === 'secret' && keepsSecrets) continue;
      if (value === null && !optional)
        context.addIssue({ code: 'custom', path: [key], message: `${label} is required` });
      if (Number.isNaN(value)) context.addIssue({ code: 'custom', path: [key], message: `${label} must be a number` });
      read[key] = value;
    }
    return read;
  });
  return z.object({ label: newChannelBody.shape.label, settings });
}
