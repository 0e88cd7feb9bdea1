import { CHANNEL_NAMES, type Conversation } from '@live-chat-crm/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ChannelDisc } from '../../components/ChannelDisc';
import { rowTime } from '../../lib/time';
import { useChannel } from '../../store';
import { radii, space, themedStyles } from '../../theme';
import { Badge, Tappable, Text } from '../../ui';

export function ConversationLink({
  conversation,
  onPress,
}: {
  conversation: Conversation;
  onPress: () => void;
}): ReactElement {
  const { channelId, channelType, status, lastPreview, lastMessageAt, unreadCount } = conversation;
  const styles = useStyles();
  const kind = CHANNEL_NAMES[channelType];
  const label = useChannel(channelId)?.label ?? kind;
  const title = label.includes(kind) ? label : `${kind} · ${label}`;
  const preview = lastPreview || 'No messages yet';
  const note = status === 'closed' ? 'Closed' : unreadCount > 0 && `${unreadCount} new`;
  return (
    <Tappable label={[title, note, preview].filter(Boolean).join(', ')} onPress={onPress} style={styles.row}>
      <ChannelDisc type={channelType} size={36} />
      <View style={styles.texts}>
        <Text variant="rowTitle" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="preview" color="secondText" numberOfLines={1}>
          {preview}
        </Text>
      </View>
      <View style={styles.end}>
        <Text variant="time" color="faintText">
          {rowTime(lastMessageAt)}
        </Text>
        {note && <Badge title={note} tone={status === 'closed' ? 'neutral' : 'accent'} />}
      </View>
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.field,
  },
  texts: { flex: 1, gap: 2 },
  end: { alignItems: 'flex-end', gap: space.xxs },
}));
