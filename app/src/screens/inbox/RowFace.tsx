import { CHANNEL_NAMES, type Conversation } from '@live-chat-crm/contract';
import Pause from 'lucide-react-native/icons/pause';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ContactAvatar } from '../../components/ContactAvatar';
import { TagLine } from '../../components/TagChip';
import { UserAvatar } from '../../components/UserAvatar';
import { radii, space, themedStyles } from '../../theme';
import { Badge, Text } from '../../ui';
import type { RowFacts } from './useRowFacts';

const MARK_COLORS = { 'Not sent': 'dangerText', Sending: 'faintText', Draft: 'accentText' } as const;

export function RowFace(props: RowFacts & { conversation: Conversation }): ReactElement {
  const { conversation, time, preview, paused, channelFailing, assignee, tags } = props;
  const { contactName, channelType, unreadCount, status } = conversation;
  const styles = useStyles();
  const unread = unreadCount > 0;

  return (
    <View style={styles.row}>
      <ContactAvatar name={contactName} channelType={channelType} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="rowTitle" weight={unread ? '800' : '600'} numberOfLines={1} style={styles.stretch}>
            {contactName}
          </Text>
          <Text variant="time" weight={unread ? '700' : '400'} color={unread ? 'accentText' : 'faintText'}>
            {time}
          </Text>
        </View>

        <View style={[styles.line, styles.wrapping]}>
          <Text variant="time" color="faintText">
            {CHANNEL_NAMES[channelType]}
          </Text>
          {status === 'closed' && <Badge title="Closed" />}
          {paused && <Badge title="Paused" tone="warning" icon={Pause} />}
          {channelFailing && <Badge title="Channel error" tone="danger" icon={TriangleAlert} />}
        </View>

        <View style={styles.line}>
          {preview.mark && (
            <Text variant="preview" weight="700" color={MARK_COLORS[preview.mark]}>
              {preview.mark}:
            </Text>
          )}
          <Text variant="preview" color={unread ? 'text' : 'secondText'} numberOfLines={1} style={styles.stretch}>
            {preview.text}
          </Text>
          {unread && (
            <View style={styles.unread}>
              <Text variant="time" weight="800" color="onFill" centered>
                {unreadCount > 99 ? '99+' : unreadCount}
              </Text>
            </View>
          )}
          {assignee && <UserAvatar user={assignee} size={22} />}
        </View>

        {tags.length > 0 && (
          <View style={styles.tags}>
            <TagLine tags={tags} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', gap: 14, paddingHorizontal: space.md, paddingVertical: 10 },
  lines: { flex: 1, gap: 1 },
  line: { minHeight: 20, flexDirection: 'row', alignItems: 'center', gap: space.xs },
  tags: { marginTop: space.xxs },
  wrapping: { flexWrap: 'wrap', rowGap: 2 },
  // A right-to-left text still starts at the avatar, so that the column stays straight.
  stretch: { flex: 1, textAlign: 'left' },
  unread: {
    minWidth: 20,
    minHeight: 20,
    justifyContent: 'center',
    paddingHorizontal: space.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
