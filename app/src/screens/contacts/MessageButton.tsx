import { endpoints, spacedPhone, type Channel, type Contact, type Conversation } from '@live-chat-crm/contract';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useCallback, useState, type ReactElement } from 'react';
import type { ViewStyle } from 'react-native';
import { explain } from '../../api';
import { ChannelDisc } from '../../components/ChannelDisc';
import { useAttempt } from '../../hooks/useAttempt';
import { call, useChannels, useFetched } from '../../store';
import { Button, ListRow, Notice, RowGroup, Sheet, SkeletonRows, Text } from '../../ui';
import { ConversationLink } from './ConversationLink';
import { useOpenConversation } from './useOpenConversation';

interface Props {
  contact: Contact;
  conversations: Conversation[];
}

function whyUnreachable({ phone }: Contact): string {
  const remedy = phone ? 'Ask an admin to connect an SMS channel.' : 'Save their phone number to send one.';
  return `Only SMS lets you write first. ${remedy} On other channels, the customer starts the chat.`;
}

function WaysToReach({ contact, conversations, onOpen }: Props & { onOpen: (id: string) => void }): ReactElement {
  const { id, phone } = contact;
  const { attempt, busy } = useAttempt();
  const reachable = useFetched(useCallback(() => call(endpoints.listReachableChannels, { params: { id } }), [id]));
  const unopened = useChannels()
    .filter((channel) => reachable.data?.items.some(({ channelId }) => channelId === channel.id))
    .filter((channel) => !conversations.some(({ channelId }) => channelId === channel.id));

  async function start({ id: channelId }: Channel): Promise<void> {
    onOpen((await call(endpoints.startConversation, { params: { id }, body: { channelId } })).id);
  }

  return (
    <>
      {conversations.map((one) => (
        <ConversationLink key={one.id} conversation={one} onPress={() => onOpen(one.id)} />
      ))}
      {unopened.length > 0 && (
        <RowGroup title="New conversation">
          {unopened.map((channel) => (
            <ListRow
              key={channel.id}
              title={channel.label}
              hint={channel.type === 'sms' && phone ? `Text ${spacedPhone(phone)}` : undefined}
              leading={<ChannelDisc type={channel.type} size={36} />}
              disabled={busy}
              onPress={() => attempt(() => start(channel))}
            />
          ))}
        </RowGroup>
      )}
      {conversations.length === 0 && reachable.loading && <SkeletonRows count={1} />}
      {conversations.length === 0 && reachable.data?.items.length === 0 && (
        <Text color="secondText">{whyUnreachable(contact)}</Text>
      )}
      {conversations.length === 0 && reachable.error !== null && (
        <Notice
          tone="danger"
          message={explain(reachable.error)}
          action={{ title: 'Retry', onPress: reachable.reload }}
        />
      )}
    </>
  );
}

/** With one conversation and no number to text, there is nothing to choose, so it opens at once. */
export function MessageButton({ contact, conversations, style }: Props & { style: ViewStyle }): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const openConversation = useOpenConversation();
  const only = conversations.length === 1 && !contact.phone ? conversations[0] : undefined;

  function open(conversationId: string): void {
    setChoosing(false);
    openConversation(conversationId);
  }

  return (
    <>
      <Button
        title="Message"
        icon={MessageCircle}
        style={style}
        onPress={() => (only ? open(only.id) : setChoosing(true))}
      />
      <Sheet visible={choosing} title="Send a message" onClose={() => setChoosing(false)}>
        <WaysToReach contact={contact} conversations={conversations} onOpen={open} />
      </Sheet>
    </>
  );
}
