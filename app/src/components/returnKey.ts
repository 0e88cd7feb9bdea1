import type { FieldPath, FieldValues, UseFormSetFocus } from 'react-hook-form';
import type { TextInputProps } from 'react-native';

type ReturnKey = Pick<TextInputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'>;

/** For a field whose return key goes to the next, with no blink of the keyboard. */
export function leadsTo<Values extends FieldValues>(
  form: { setFocus: UseFormSetFocus<Values> },
  next: FieldPath<Values>,
): ReturnKey {
  return { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => form.setFocus(next) };
}

/** For a form's last field. */
export function submits({ submit }: { submit: () => void }): ReturnKey {
  return { enterKeyHint: 'go', onSubmitEditing: submit };
}
