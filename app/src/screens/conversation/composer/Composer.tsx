import { CHANNEL_NAMES, type Conversation } from '@live-chat-crm/contract';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import { useRef, useState, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useContactLanguage } from '../../../store';
import { radii, space, TAP_SIZE, themedStyles, usePalette } from '../../../theme';
import { Notice } from '../../../ui';
import { ComposerInput } from './ComposerInput';
import { ComposerTools } from './ComposerTools';
import { ImagePreview } from './ImagePreview';
import { LengthCounter } from './LengthCounter';
import { RewriteBar } from './RewriteBar';
import { useComposition } from './useComposition';
import { useReplyRule } from './useReplyRule';
import { useRewrites } from './useRewrites';

export function Composer({ conversation }: { conversation: Conversation }): ReactElement {
  const { id, channelType } = conversation;
  const styles = useStyles();
  const colors = usePalette();
  const { bottom } = useSafeAreaInsets();
  const input = useRef<TextInput>(null);
  const [focused, setFocused] = useState(false);
  const composition = useComposition(conversation);
  const rewrites = useRewrites(conversation);
  const rule = useReplyRule(conversation);
  const contactLanguage = useContactLanguage(id);

  const { isNote, text, image, limit } = composition;
  const blocked = rule.blocked && !isNote;
  const replyPrompt = blocked ? 'Tap Note to write to your team' : `Reply on ${CHANNEL_NAMES[channelType]}`;

  function send(): void {
    if (blocked || !composition.isReady) return;
    if (!isNote) rewrites.cancel();
    void composition.send();
  }

  return (
    <View style={[styles.card, focused && styles.focused, isNote && styles.note, { marginBottom: bottom + space.sm }]}>
      {isNote && <Notice strip icon={Lock} message="Private note: only your team sees it" style={styles.noteTitle} />}
      {!isNote && rule.notice && (
        <Notice strip message={rule.notice} tone={blocked ? 'danger' : 'warning'} icon={blocked ? undefined : Clock} />
      )}
      {!isNote && text.trim() !== '' && <RewriteBar rewrites={rewrites} contactLanguage={contactLanguage} />}
      <View style={styles.content}>
        {image && <ImagePreview uri={image.uri} onRemove={() => composition.setImage(undefined)} />}
        <ComposerInput
          ref={input}
          label={isNote ? 'Private note' : 'Message'}
          placeholder={isNote ? 'Write a note for your team' : replyPrompt}
          placeholderTextColor={isNote ? colors.warningText : colors.faintText}
          value={text}
          readOnly={blocked}
          onChangeText={composition.setText}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          onSend={send}
        />
      </View>
      <LengthCounter text={text.trim()} limit={limit} isSms={channelType === 'sms' && !isNote} />
      <ComposerTools
        composition={composition}
        rewrites={rewrites}
        blocked={blocked}
        onSend={send}
        onStartNote={() => input.current?.focus()}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  // The field gives way when the keyboard leaves little room, so that Send stays in reach.
  card: {
    flexShrink: 1,
    marginHorizontal: space.sm,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  content: { flexDirection: 'row', flexShrink: 1, minHeight: TAP_SIZE, overflow: 'hidden' },
  focused: { borderColor: colors.accentText },
  note: { borderColor: colors.warningText, backgroundColor: colors.warningSoft },
  noteTitle: { paddingHorizontal: 14, marginBottom: -space.md },
}));
