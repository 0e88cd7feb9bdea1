import type { Message, Translation } from '@live-chat-crm/contract';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space, usePalette } from '../../../theme';
import { Icon, Text } from '../../../ui';
import { MessageFacts } from '../message/MessageFacts';
import { DownloadProgress } from './DownloadProgress';
import { InlineAction } from './InlineAction';
import { TranslationResult } from './TranslationResult';
import { useMessageTranslation } from './useMessageTranslation';

function toggleTitle(translation: Translation | undefined, working: boolean): string {
  if (working) return 'Translating…';
  if (!translation) return 'Translate';
  return translation.alreadyInLanguage ? 'Hide' : 'Show original';
}

/** What follows a message's text: its translation, the time and, on a customer's, the Translate action. */
export function TranslatedFooter({ message }: { message: Message }): ReactElement {
  const colors = usePalette();
  const { translation, working, download, toggle } = useMessageTranslation(message);
  const title = toggleTitle(translation, working);
  const result = translation && <TranslationResult message={message} translation={translation} />;

  if (message.direction !== 'in') {
    return (
      <>
        {result}
        <MessageFacts message={message} />
      </>
    );
  }
  return (
    <>
      {result}
      {download !== undefined && <DownloadProgress share={download} />}
      <View style={styles.footer}>
        <InlineAction label={working ? 'Stop translating' : title} onPress={toggle}>
          {working ? (
            <ActivityIndicator aria-hidden size={14} color={colors.accentText} />
          ) : (
            <Icon icon={Languages} size={14} color="accentText" />
          )}
          <Text variant="label" color="accentText">
            {title}
          </Text>
        </InlineAction>
        <MessageFacts message={message} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.lg },
});
