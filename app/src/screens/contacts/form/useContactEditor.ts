import { zodResolver } from '@hookform/resolvers/zod';
import { contactConflictSchema, endpoints, type Contact, type ContactFields } from '@live-chat-crm/contract';
import { useEffect, useEffectEvent, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { hasStatus } from '../../../api';
import { useSubmit, type Submission } from '../../../hooks/useSubmit';
import { call, keepContact } from '../../../store';
import { toast } from '../../../ui';
import { catchUp, changesToSend, hasEdits, storedFields, typedFields, withField, type FieldKey } from './contactEdits';
import { contactFormSchema, DETAILS, valuesOf, type ContactForm, type ContactValues } from './contactForm';

interface TeammateChange {
  key: FieldKey;
  /** Undefined for a custom field that they removed. */
  value: string | undefined;
  /** A save would replace it. */
  contested: boolean;
}

export interface Conflict {
  changes: TeammateChange[];
  /** A save was held back to show these, and the next one goes through. */
  stoppedSave: boolean;
  takeTheirs: (key: FieldKey) => void;
  dismiss: () => void;
}

interface ContactEditor extends Submission {
  form: ContactForm;
  edited: boolean;
  cancel: () => void;
  conflict: Conflict | null;
}

/** What teammates saved during this edit. The times are versions of the contact: its `updatedAt`. */
interface Meanwhile {
  news: { key: FieldKey; contested: boolean; at: string }[];
  stoppedAt: string;
}
const NOTHING: Meanwhile = { news: [], stoppedAt: '' };

/** Touches only what differs, so the field being typed in keeps its cursor and its error. */
function show(form: ContactForm, next: ContactValues, current: ContactValues): void {
  const options = { shouldValidate: form.formState.isSubmitted };
  for (const name of [...DETAILS, 'customFields'] as const) {
    if (next[name] !== current[name]) form.setValue(name, next[name], options);
  }
}

/**
 * Edits a contact that teammates may be editing too. Their saves flow into the fields that this editor has left
 * alone. A field that both changed stays as typed, and holds back one save, so it is never replaced unseen.
 */
export function useContactEditor(contact: Contact): ContactEditor {
  const [base, setBase] = useState(contact);
  const [meanwhile, setMeanwhile] = useState(NOTHING);
  const [defaultValues] = useState(() => valuesOf(contact));
  const form: ContactForm = useForm({ resolver: zodResolver(contactFormSchema(base)), defaultValues });
  const values = useWatch({ control: form.control }) as ContactValues;
  const edited = hasEdits(values, base);
  if (!edited && meanwhile !== NOTHING) setMeanwhile(NOTHING);

  const stored = storedFields(base);
  const typed = typedFields(values);
  const news = meanwhile.news.map((one) => ({
    ...one,
    value: stored.get(one.key),
    contested: one.contested && typed.get(one.key) !== stored.get(one.key),
  }));
  const contestsUnseen = news.some(({ contested, at }) => contested && at > meanwhile.stoppedAt);
  const stopAt = (stoppedAt: string): void => setMeanwhile((held) => ({ ...held, stoppedAt }));

  async function save(fields: ContactFields): Promise<void> {
    if (contestsUnseen) return stopAt(base.updatedAt);
    try {
      const body = { ...changesToSend(fields, base), updatedAt: base.updatedAt };
      const saved = await call(endpoints.updateContact, { params: { id: base.id }, body });
      // Fields that were sent take the server's spelling, unless they have been typed in since.
      const current = form.getValues();
      const sent = DETAILS.filter((key) => typedFields(current).get(key) === (fields[key] ?? ''));
      show(form, { ...current, ...Object.fromEntries(sent.map((key) => [key, saved[key] ?? ''])) }, current);
      setBase(saved);
      setMeanwhile(NOTHING);
      toast.success('Contact saved');
    } catch (error) {
      const fresh = hasStatus(error, 409) && contactConflictSchema.safeParse(error.body).data?.contact;
      if (!fresh) throw error;
      keepContact(fresh);
      stopAt(fresh.updatedAt);
    }
  }
  const submission = useSubmit(form, save);

  const takeIn = useEffectEvent((fresh: Contact) => {
    const current = form.getValues();
    const next = catchUp(current, stored, storedFields(fresh));
    show(form, next.values, current);
    setBase(fresh);
    setMeanwhile((held) => ({
      ...held,
      news: [
        ...held.news.filter(({ key }) => !next.news.some((one) => one.key === key)),
        ...next.news.map((one) => ({ ...one, at: fresh.updatedAt })),
      ],
    }));
  });
  // A save's own event can overtake its reply, and must not pass for a teammate's.
  const isBehind = !submission.busy && (contact.updatedAt !== base.updatedAt || contact.id !== base.id);
  useEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- the base must move with the form, which is outside React
    if (isBehind) takeIn(contact);
  }, [isBehind, contact]);

  const conflict: Conflict = {
    changes: [...news].sort((a, b) => Number(b.contested) - Number(a.contested)),
    stoppedSave: meanwhile.stoppedAt !== '' && !contestsUnseen,
    takeTheirs: (key) => {
      const current = form.getValues();
      show(form, withField(current, key, stored.get(key)), current);
    },
    dismiss: () => setMeanwhile(NOTHING),
  };
  return {
    ...submission,
    form,
    edited,
    cancel: () => form.reset(valuesOf(base)),
    conflict: news.length > 0 || conflict.stoppedSave ? conflict : null,
  };
}
