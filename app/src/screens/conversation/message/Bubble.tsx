import { fileOnlyText, type Message } from '@live-chat-crm/contract';
import Bot from 'lucide-react-native/icons/bot';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import { tapHaptic } from '../../../native/haptics';
import { radii, space, themedStyles, usePalette } from '../../../theme';
import { Icon, Text } from '../../../ui';
import { TranslatedFooter } from '../translation/TranslatedFooter';
import { AttachmentView } from './AttachmentView';
import { MessageFacts } from './MessageFacts';
import { MessageText } from './MessageText';
import { useOpenOverlay } from './overlayContext';
import { voiceOf } from './voices';

export function Bubble({ message }: { message: Message }): ReactElement {
  const { id, direction, text, attachment, unsent, reaction } = message;
  const styles = useStyles();
  const colors = usePalette();
  const openOverlay = useOpenOverlay();
  const voice = voiceOf(message);
  const inbound = direction === 'in';
  const hasText = text.trim() !== '' && !unsent && !(attachment && text === fileOnlyText(attachment));

  function showActions(): void {
    tapHaptic();
    openOverlay('actions', id);
  }

  return (
    <View style={[styles.column, inbound ? styles.start : styles.end]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onLongPress={hasText ? showActions : undefined}
        style={[
          styles.bubble,
          inbound ? styles.startTail : styles.endTail,
          { backgroundColor: colors[voice.fill], borderColor: colors[voice.border] },
        ]}
      >
        {(direction === 'bot' || direction === 'system') && <Byline message={message} />}
        {attachment && <AttachmentView message={message} attachment={attachment} />}
        {unsent && (
          <Text color={voice.faint} style={styles.unsent}>
            {text}
          </Text>
        )}
        {hasText && <MessageText text={text} voice={voice} />}
        {hasText ? <TranslatedFooter message={message} /> : <MessageFacts message={message} />}
      </Pressable>
      {reaction ? (
        <View accessible role="img" aria-label={`The customer reacted with ${reaction}`} style={styles.reaction}>
          <Text variant="preview">{reaction}</Text>
        </View>
      ) : null}
    </View>
  );
}

/** Marks what the customer did not get from a person: a flow's message, or a note that they never see. */
function Byline({ message }: { message: Message }): ReactElement {
  const styles = useStyles();
  const { faint } = voiceOf(message);
  const byBot = message.direction === 'bot';
  return (
    <View style={styles.byline}>
      <Icon icon={byBot ? Bot : Lock} size={13} color={faint} />
      <Text variant="time" weight="700" color={faint} numberOfLines={1} style={styles.shrinking}>
        {byBot ? ['Smart Flow', message.senderName].filter(Boolean).join(' · ') : 'Private note'}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  column: { maxWidth: '82%' },
  start: { alignSelf: 'flex-start' },
  end: { alignSelf: 'flex-end' },
  bubble: {
    gap: space.xxs,
    paddingHorizontal: 13,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderRadius: radii.card,
    cursor: 'auto',
  },
  startTail: { borderBottomStartRadius: space.xs },
  endTail: { borderBottomEndRadius: space.xs },
  byline: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
  shrinking: { flexShrink: 1 },
  unsent: { fontStyle: 'italic' },
  reaction: {
    alignSelf: 'flex-start',
    marginTop: -space.xs,
    marginStart: space.md,
    paddingHorizontal: space.xs,
    paddingVertical: 2,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
}));
