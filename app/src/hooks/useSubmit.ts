import { useRef } from 'react';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { explain, RequestError } from '../api';

export interface Submission {
  submit: () => void;
  busy: boolean;
  /** Why the last try failed, unless the fault lay in a field: that shows beside the field. */
  problem: string | undefined;
}

/** Validates a form and sends it, once at a time. What was typed stays when the server refuses. */
export function useSubmit<Values extends FieldValues, Output>(
  form: UseFormReturn<Values, unknown, Output>,
  send: (values: Output) => Promise<unknown>,
  describe: (error: unknown) => string = explain,
): Submission {
  const underWay = useRef(false);

  function showRefusal(error: unknown): void {
    const faults = Object.entries(error instanceof RequestError ? error.fields : {});
    const shown = faults.filter(([name]) => typeof form.getValues(name as FieldPath<Values>) === 'string');
    for (const [name, message] of shown) form.setError(name as FieldPath<Values>, { message }, { shouldFocus: true });
    if (shown.length === 0) form.setError('root', { message: describe(error) });
  }

  function submit(): void {
    if (underWay.current) return;
    underWay.current = true;
    void form
      .handleSubmit((values) => send(values).catch(showRefusal))()
      .finally(() => (underWay.current = false));
  }

  return { submit, busy: form.formState.isSubmitting, problem: form.formState.errors.root?.message };
}
