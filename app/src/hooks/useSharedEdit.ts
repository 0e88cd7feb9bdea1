import UsersRound from 'lucide-react-native/icons/users-round';
import { useEffect, useEffectEvent } from 'react';
import { get, type FieldPath, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { differingKeys } from '../lib/changes';
import { currentDirectory, useSynced } from '../store';
import type { SyncState } from '../sync';
import { confirm } from '../ui';

const LONGEST_QUOTE = 120;

/** A part of a record that is saved as one. */
export interface SharedField<Values> {
  /** Its path in the form's values. */
  key: string;
  label: string;
  /** What is compared, where that is not simply its input. Such a field is not quoted, nor replaced during an edit. */
  read?: (values: Values) => unknown;
}

interface Shared<Values, Stored> {
  /** Finds nothing for a record that is yet to be made. */
  find: (state: SyncState) => Stored | null | undefined;
  valuesOf: (stored: Stored) => Values;
  fields: SharedField<Values>[];
}

function differing<Values>(fields: SharedField<Values>[], a: Values, b: Values): SharedField<Values>[] {
  const compared = (values: Values): Map<SharedField<Values>, string> =>
    new Map(fields.map((field) => [field, JSON.stringify(field.read ? field.read(values) : get(values, field.key))]));
  return differingKeys(compared(a), compared(b));
}

function describe<Values>({ key, label, read }: SharedField<Values>, theirs: Values): string {
  const value: unknown = get(theirs, key);
  if (read || typeof value !== 'string') return `They changed “${label}”.`;
  if (value === '') return `They cleared “${label}”.`;
  const letters = [...value];
  const quote = letters.length > LONGEST_QUOTE ? `${letters.slice(0, LONGEST_QUOTE).join('')}…` : value;
  return `They changed “${label}” to “${quote}”.`;
}

function askToReplace<Values>(contested: SharedField<Values>[], theirs: Values): Promise<boolean> {
  return confirm({
    title: `Replace a teammate’s ${contested.length > 1 ? 'changes' : 'change'}?`,
    message: contested.map((field) => describe(field, theirs)).join('\n\n'),
    confirmTitle: 'Save mine',
    cancelTitle: 'Keep editing',
    icon: UsersRound,
  });
}

/**
 * For a form on a record that teammates edit too, and that has no version for the server to check. Their saves
 * flow into the inputs that this user has left alone. The function returned gives the keys that this user changed,
 * which are all that a save should send, or null if a teammate changed one too and the user chose not to replace it.
 */
export function useSharedEdit<Values extends FieldValues, Output, Stored>(
  form: UseFormReturn<Values, unknown, Output>,
  { find, valuesOf, fields }: Shared<Values, Stored>,
): () => Promise<string[] | null> {
  const stored = useSynced(find);
  const { isDirty } = form.formState;
  const base = (): Values => form.formState.defaultValues as Values;

  const follow = useEffectEvent((record: Stored) => {
    const theirs = valuesOf(record);
    const news = differing(fields, base(), theirs);
    if (news.length > 0 && !isDirty) return form.reset(theirs);
    const edited = differing(news, base(), form.getValues());
    for (const { key } of news.filter((field) => !field.read && !edited.includes(field))) {
      form.resetField(key as FieldPath<Values>, { defaultValue: get(theirs, key) });
    }
  });
  useEffect(() => {
    if (stored) follow(stored);
  }, [stored, isDirty]);

  return async () => {
    const mine = form.getValues();
    const changed = differing(fields, base(), mine);
    // More may change while the question is open.
    for (let seen = base(); ;) {
      const latest = find(await currentDirectory());
      const theirs = latest ? valuesOf(latest) : seen;
      const contested = differing(differing(changed, seen, theirs), mine, theirs);
      if (contested.length === 0) return changed.map(({ key }) => key);
      if (!(await askToReplace(contested, theirs))) return null;
      seen = theirs;
    }
  };
}
