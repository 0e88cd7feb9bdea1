import type { ReactElement } from 'react';
import { Platform, StyleSheet, type TextInputKeyPressEvent } from 'react-native';
import { writingStyleOf } from '../../../lib/writing';
import { space } from '../../../theme';
import { BareInput } from '../../../ui';
import type { BareInputProps } from '../../../ui/BareInput';

const IN_BROWSER = Platform.OS === 'web';
/** Safari reports the Enter that picks an input method's word by this code alone. */
const COMPOSING_KEY_CODE = 229;

/** Enter on a real keyboard. On a touch screen, with Shift, or inside an input method, it does its usual job. */
function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  if (!IN_BROWSER || nativeEvent.key !== 'Enter') return false;
  const { shiftKey, isComposing, keyCode } = nativeEvent as unknown as KeyboardEvent;
  return !shiftKey && !isComposing && keyCode !== COMPOSING_KEY_CODE && matchMedia('(pointer: fine)').matches;
}

/** It has no `maxLength`, which would cut a pasted text without a word. */
export function ComposerInput({
  onSend,
  ...input
}: BareInputProps & { value: string; onSend: () => void }): ReactElement {
  function onKeyPress(event: TextInputKeyPressEvent): void {
    if (!isSendKey(event)) return;
    event.preventDefault();
    onSend();
  }

  return <BareInput {...input} multiline onKeyPress={onKeyPress} style={[styles.input, writingStyleOf(input.value)]} />;
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    maxHeight: 140,
    paddingHorizontal: 14,
    paddingTop: space.md,
    paddingBottom: space.xxs,
    lineHeight: 21,
    textAlignVertical: 'top',
  },
});
