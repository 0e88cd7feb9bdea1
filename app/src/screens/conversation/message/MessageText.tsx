import { tokenize } from 'linkifyjs';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { copyText, openLink } from '../../../components/feedback';
import { writingStyleOf } from '../../../lib/writing';
import { Text } from '../../../ui';
import type { Voice } from './voices';

/** A stranger's message may not link to a file or into another app. */
const SAFE_LINK = /^(https?|mailto):/i;
const COPY_ACTION = [{ name: 'copy', label: 'Copy text' }];

export function MessageText({ text, voice }: { text: string; voice: Voice }): ReactElement {
  return (
    <Text
      variant="message"
      color={voice.ink}
      style={writingStyleOf(text)}
      accessibilityActions={COPY_ACTION}
      onAccessibilityAction={() => void copyText(text)}
    >
      {tokenize(text).map((token, index) => {
        const url = token.toHref('https');
        if (!token.isLink || !SAFE_LINK.test(url)) return token.v;
        return (
          <Text
            key={index}
            role="link"
            variant="message"
            color={voice.link}
            onPress={() => openLink(url)}
            style={styles.link}
          >
            {token.v}
          </Text>
        );
      })}
    </Text>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
