import type { Message, MessageStatus } from '@live-chat-crm/contract';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import CheckCheck from 'lucide-react-native/icons/check-check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clockTime } from '../../../lib/time';
import { useSynced } from '../../../store';
import { space } from '../../../theme';
import { Icon, Text } from '../../../ui';
import { voiceOf } from './voices';

const STATUSES: Record<MessageStatus, { title: string; icon: LucideIcon }> = {
  sending: { title: 'Sending', icon: Clock },
  sent: { title: 'Sent', icon: Check },
  delivered: { title: 'Delivered', icon: CheckCheck },
  failed: { title: 'Failed', icon: CircleAlert },
};

/** Who wrote it, when, and how far it has got. */
export function MessageFacts({ message }: { message: Message }): ReactElement {
  const { direction, senderUserId, senderName, createdAt, edited } = message;
  const byTeammate = useSynced(({ me }) => senderUserId !== null && senderUserId !== me.id);
  const { faint } = voiceOf(message);
  // A stored note goes no further, and "Sent" on it would alarm.
  const isAtRest = direction === 'in' || (direction === 'system' && message.status === 'sent');
  const status = isAtRest ? undefined : STATUSES[message.status];

  return (
    <View style={styles.line}>
      <Text variant="time" color={faint} style={styles.facts}>
        {[byTeammate && senderName, edited && 'Edited', clockTime(createdAt)].filter(Boolean).join(' · ')}
      </Text>
      {status && (
        <>
          <Icon icon={status.icon} size={13} color={faint} />
          <Text variant="time" color={faint}>
            {status.title}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', justifyContent: 'flex-end', gap: space.xxs },
  facts: { flexShrink: 1 },
});
