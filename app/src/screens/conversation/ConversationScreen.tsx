import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from '../../components/OfflineBanner';
import type { ScreenProps } from '../../navigation/routes';
import { putOnScreen, useConversation, useThread } from '../../store';
import { Header, Screen } from '../../ui';
import { Composer } from './composer/Composer';
import { ChannelWarning } from './header/ChannelWarning';
import { ControlStrip } from './header/ControlStrip';
import { ConversationHeader } from './header/ConversationHeader';
import { MessageOverlays } from './message/MessageOverlays';
import { OutOfSight } from './OutOfSight';
import { MessageList } from './thread/MessageList';
import { ThreadPlaceholder } from './thread/ThreadPlaceholder';
import { useFirstUnread } from './thread/useFirstUnread';
import { TranslatorProvider } from './translation/TranslatorProvider';

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactElement {
  const { conversationId } = route.params;
  const { bottom } = useSafeAreaInsets();
  useFocusEffect(useCallback(() => putOnScreen(conversationId), [conversationId]));

  return (
    <Screen background="thread">
      {/* The keyboard covers the home bar, which the composer has already left room for. */}
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
        {/* An alert can point this screen at another conversation, which must inherit nothing. */}
        <OpenConversation key={conversationId} id={conversationId} />
      </KeyboardAvoidingView>
    </Screen>
  );
}

function OpenConversation({ id }: { id: string }): ReactElement {
  const conversation = useConversation(id);
  const thread = useThread(id);
  const { firstUnread, isSeeking } = useFirstUnread(id, thread);

  if (!conversation) {
    return (
      <>
        <Header title="Conversation" />
        <OfflineBanner />
        {thread.isOutOfSight ? <OutOfSight conversationId={id} /> : <ThreadPlaceholder thread={thread} />}
      </>
    );
  }
  return (
    <TranslatorProvider conversationId={id}>
      <ConversationHeader conversation={conversation} />
      <ControlStrip conversation={conversation} />
      <OfflineBanner />
      <ChannelWarning channelId={conversation.channelId} />
      <MessageOverlays messages={thread.messages}>
        {thread.messages.length > 0 && !isSeeking ? (
          <MessageList thread={thread} firstUnread={firstUnread} />
        ) : (
          <ThreadPlaceholder thread={thread} />
        )}
      </MessageOverlays>
      <Composer conversation={conversation} />
    </TranslatorProvider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
