import { LANGUAGE_NAMES, type Message, type Translation } from '@live-chat-crm/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, translucent, usePalette } from '../../../theme';
import { Button, Icon, Text } from '../../../ui';
import { MessageText } from '../message/MessageText';
import { useOpenOverlay } from '../message/overlayContext';
import { voiceOf } from '../message/voices';
import { InlineAction } from './InlineAction';

/** Goes under the original, with the way to correct its language. */
export function TranslationResult({
  message,
  translation,
}: {
  message: Message;
  translation: Translation;
}): ReactElement {
  const { text, sourceLang, alreadyInLanguage } = translation;
  const colors = usePalette();
  const openOverlay = useOpenOverlay();
  const voice = voiceOf(message);
  const source = LANGUAGE_NAMES[sourceLang];
  const origin = source ? `Translated from ${source}` : 'Translated';
  const correct = (): void => openOverlay('language', message.id);

  return (
    <View aria-live="polite" style={[styles.result, { borderColor: translucent(colors[voice.faint], 0.25) }]}>
      {alreadyInLanguage ? (
        <>
          <Text color={voice.faint}>Already in your language</Text>
          <Button title="Translate anyway" variant="soft" size="small" onPress={correct} style={styles.anyway} />
        </>
      ) : (
        <>
          <InlineAction label={`${origin}, change language`} onPress={correct}>
            <Text variant="time" weight="600" color={voice.faint} style={styles.origin}>
              {origin}
            </Text>
            <Icon icon={ChevronDown} size={13} color={voice.faint} />
          </InlineAction>
          <MessageText text={text} voice={voice} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  result: { marginTop: space.xxs, paddingTop: space.xs, borderTopWidth: 1 },
  anyway: { alignSelf: 'flex-start', marginBottom: space.sm },
  origin: { flexShrink: 1 },
});
