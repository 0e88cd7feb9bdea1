import { CHANNEL_NAMES, type Conversation, type User } from '@live-chat-crm/contract';
import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Eye from 'lucide-react-native/icons/eye';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ContactAvatar } from '../../../components/ContactAvatar';
import { reportAs } from '../../../components/feedback';
import { changeConversation, useChannels, useViewers } from '../../../store';
import { space } from '../../../theme';
import { Header, Icon, Tappable, Text } from '../../../ui';
import { Pill } from '../Pill';
import { useIsNarrow } from '../useIsNarrow';
import { AssignMenu } from './AssignMenu';

function describeViewers([first, ...others]: User[]): string | undefined {
  if (!first) return undefined;
  const [firstName] = first.displayName.split(' ');
  return others.length === 0 ? `${firstName} is viewing` : `${firstName} +${others.length} are viewing`;
}

export function ConversationHeader({ conversation }: { conversation: Conversation }): ReactElement {
  const { contactId, contactName, channelId, channelType, status } = conversation;
  const navigation = useNavigation();
  const viewers = describeViewers(useViewers());
  // A business with two numbers or pages needs to know on which of them this is.
  const siblings = useChannels().filter(({ type }) => type === channelType);
  const label = siblings.length > 1 && siblings.find(({ id }) => id === channelId)?.label;
  const channel = [status === 'closed' && 'Closed', CHANNEL_NAMES[channelType], label].filter(Boolean).join(' · ');

  return (
    <Header
      actions={
        <>
          <AssignMenu conversation={conversation} />
          <StatusButton conversation={conversation} />
        </>
      }
    >
      <Tappable
        label={`${contactName}, open contact`}
        accessibilityHint={viewers ? `${channel}. ${viewers}` : channel}
        onPress={() => navigation.navigate('Contact', { contactId })}
        style={styles.contact}
      >
        <ContactAvatar name={contactName} channelType={channelType} size={40} />
        <View style={styles.lines}>
          <Text variant="rowTitle" numberOfLines={1} style={styles.name}>
            {contactName}
          </Text>
          <View style={styles.line}>
            {viewers && <Icon icon={Eye} size={13} color="successText" />}
            <Text variant="hint" color={viewers ? 'successText' : 'faintText'} numberOfLines={1} style={styles.name}>
              {viewers ?? channel}
            </Text>
          </View>
        </View>
      </Tappable>
    </Header>
  );
}

const STATUS_ACTIONS = {
  open: { title: 'Close', icon: Check, next: 'closed', failure: "Couldn't close the conversation" },
  closed: { title: 'Reopen', icon: RotateCcw, next: 'open', failure: "Couldn't reopen the conversation" },
} as const;

function StatusButton({ conversation: { id, status } }: { conversation: Conversation }): ReactElement {
  const { title, icon, next, failure } = STATUS_ACTIONS[status];
  return (
    <Pill
      label={title}
      title={useIsNarrow() ? undefined : title}
      icon={icon}
      tone="accent"
      onPress={() => changeConversation(id, { status: next }).catch(reportAs(failure))}
    />
  );
}

const styles = StyleSheet.create({
  contact: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  lines: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xxs },
  name: { flexShrink: 1, textAlign: 'left' },
});
