import { LANGUAGE_NAMES, type Message, type Translation } from '@live-chat-crm/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { space, themedStyles, usePalette } from '../../../theme';
import { Button, Icon, Tappable, Text } from '../../../ui';
import { MessageFacts } from '../message/MessageFacts';
import { MessageText } from '../message/MessageText';
import { useOpenOverlay } from '../message/overlayContext';
import { voiceOf } from '../message/voices';
import { DownloadProgress } from './DownloadProgress';
import { useMessageTranslation } from './useMessageTranslation';

function toggleTitle(translation: Translation | undefined, working: boolean): string {
  if (working) return 'Translating…';
  if (!translation) return 'Translate';
  return translation.alreadyInLanguage ? 'Hide' : 'Show original';
}

/** What follows a customer's text: its translation, the Translate action and the time. */
export function TranslatedFooter({ message }: { message: Message }): ReactElement {
  const styles = useStyles();
  const colors = usePalette();
  const { translation, working, download, toggle } = useMessageTranslation(message);
  const title = toggleTitle(translation, working);

  return (
    <>
      {translation && <Result message={message} translation={translation} />}
      {download !== undefined && <DownloadProgress share={download} />}
      <View style={styles.footer}>
        <Tappable label={working ? 'Stop translating' : title} onPress={toggle} style={styles.inline}>
          {working ? (
            <ActivityIndicator aria-hidden size={14} color={colors.accentText} />
          ) : (
            <Icon icon={Languages} size={14} color="accentText" />
          )}
          <Text variant="label" color="accentText">
            {title}
          </Text>
        </Tappable>
        <MessageFacts message={message} />
      </View>
    </>
  );
}

function Result({ message, translation }: { message: Message; translation: Translation }): ReactElement {
  const styles = useStyles();
  const openOverlay = useOpenOverlay();
  const { text, sourceLang, alreadyInLanguage } = translation;
  const source = LANGUAGE_NAMES[sourceLang];
  const origin = source ? `Translated from ${source}` : 'Translated';
  const correct = (): void => openOverlay('language', message.id);

  if (alreadyInLanguage) {
    return (
      <View style={styles.result}>
        <Text color="secondText" role="status">
          Already in your language
        </Text>
        <Button title="Translate anyway" variant="soft" size="small" onPress={correct} style={styles.anyway} />
      </View>
    );
  }
  return (
    <View style={styles.result}>
      <Tappable label={`${origin}, change language`} onPress={correct} style={styles.inline}>
        <Text variant="time" weight="600" color="faintText" style={styles.shrinking}>
          {origin}
        </Text>
        <Icon icon={ChevronDown} size={13} color="faintText" />
      </Tappable>
      <View aria-live="polite">
        <MessageText text={text} voice={voiceOf(message)} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  footer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.lg },
  // A thumb-sized target that takes up one small line.
  inline: {
    flexDirection: 'row',
    alignSelf: 'flex-start',
    alignItems: 'center',
    gap: space.xxs,
    maxWidth: '100%',
    marginVertical: -space.md,
  },
  anyway: { alignSelf: 'flex-start', marginBottom: space.sm },
  shrinking: { flexShrink: 1 },
  result: { marginTop: space.xxs, paddingTop: space.xs, borderTopWidth: 1, borderColor: colors.cardBorder },
}));
