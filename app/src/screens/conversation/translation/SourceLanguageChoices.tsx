import type { Message } from '@live-chat-crm/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { LANGUAGES } from '../../../lib/languages';
import { space } from '../../../theme';
import { Chip, Text } from '../../../ui';
import { useMessageTranslation } from './useMessageTranslation';

/** Corrects the language that the server took a message for. */
export function SourceLanguageChoices({ message, onDone }: { message: Message; onDone: () => void }): ReactElement {
  const { translation, translateFrom } = useMessageTranslation(message);

  function choose(code: string): void {
    onDone();
    translateFrom(code);
  }

  return (
    <>
      <Text color="secondText">Which language is this message in?</Text>
      <View role="radiogroup" aria-label="Language of the message" style={styles.choices}>
        {LANGUAGES.map(([code, name]) => (
          <Chip
            key={code}
            role="radio"
            title={name}
            selected={code === translation?.sourceLang}
            onPress={() => choose(code)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm } });
