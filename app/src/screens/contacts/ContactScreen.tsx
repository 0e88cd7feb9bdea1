import type { Contact } from '@live-chat-crm/contract';
import { useNavigation } from '@react-navigation/native';
import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { explain } from '../../api';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SaveBar } from '../../components/SaveBar';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import type { ScreenProps } from '../../navigation/routes';
import { useContact, useMe, type OpenContact } from '../../store';
import {
  Button,
  Card,
  ErrorView,
  FormScroll,
  Header,
  ListRow,
  Notice,
  RowGroup,
  Screen,
  Skeleton,
  SkeletonRows,
  Text,
} from '../../ui';
import { ContactSummary } from './ContactSummary';
import { ConversationLink } from './ConversationLink';
import { FlowsCard } from './FlowsCard';
import { ConflictNotice } from './form/ConflictNotice';
import { CustomFieldsCard } from './form/CustomFieldsCard';
import { DetailsCard } from './form/DetailsCard';
import { useContactEditor } from './form/useContactEditor';
import { MessageButton } from './MessageButton';
import { TagsCard } from './TagsCard';
import { useOpenConversation } from './useOpenConversation';

function ConversationsCard({ conversations, loading }: Pick<OpenContact, 'conversations' | 'loading'>): ReactElement {
  const open = useOpenConversation();
  return (
    <Card title="Conversations">
      {conversations.length === 0 &&
        (loading ? (
          <Skeleton height={20} />
        ) : (
          <Text color="faintText">None that you can see. Tap Message to start one.</Text>
        ))}
      {conversations.map((one) => (
        <ConversationLink key={one.id} conversation={one} onPress={() => open(one.id)} />
      ))}
    </Card>
  );
}

function ContactPage({
  contact,
  subscriptions,
  conversations,
  loading,
}: OpenContact & { contact: Contact }): ReactElement {
  const { id: contactId, mergedIntoId } = contact;
  const navigation = useNavigation<ScreenProps<'Contact'>['navigation']>();
  const isAdmin = useMe().role === 'admin';
  const editor = useContactEditor(contact);
  useLeaveGuard(editor.edited);

  const actions = mergedIntoId === null && (
    <>
      <MessageButton contact={contact} conversations={conversations} style={styles.action} />
      <Button
        title="Edit"
        label="Edit details"
        icon={Pencil}
        variant="soft"
        style={styles.action}
        onPress={() => editor.form.setFocus('name')}
      />
    </>
  );

  return (
    <>
      {mergedIntoId !== null && (
        <Notice
          strip
          tone="accent"
          icon={Merge}
          message="This contact was merged into another."
          action={{ title: 'Open it', onPress: () => navigation.replace('Contact', { contactId: mergedIntoId }) }}
        />
      )}
      {editor.conflict && <ConflictNotice {...editor.conflict} />}
      <FormScroll>
        <ContactSummary contact={contact} actions={actions} />
        {mergedIntoId === null && <TagsCard contact={contact} />}
        {mergedIntoId === null && <FlowsCard contactId={contactId} subscriptions={subscriptions} loading={loading} />}
        <DetailsCard form={editor.form} />
        <CustomFieldsCard form={editor.form} />
        {mergedIntoId === null && <ConversationsCard conversations={conversations} loading={loading} />}
        {mergedIntoId === null && isAdmin && (
          <RowGroup>
            <ListRow
              icon={Merge}
              title="Merge a duplicate"
              hint="Bring another contact into this one"
              onPress={() => navigation.navigate('MergeContact', { contactId })}
            />
          </RowGroup>
        )}
      </FormScroll>
      {editor.edited && <SaveBar {...editor} onCancel={editor.cancel} />}
    </>
  );
}

export function ContactScreen({ route }: ScreenProps<'Contact'>): ReactElement {
  const { contactId } = route.params;
  const opened = useContact(contactId);
  // A server reset empties the cache for a moment, which must not cost the form what was typed.
  const [lastSeen, setLastSeen] = useState(opened.contact);
  if (opened.contact && opened.contact !== lastSeen) setLastSeen(opened.contact);
  const contact = opened.contact ?? (lastSeen?.id === contactId ? lastSeen : undefined);

  return (
    <Screen>
      <Header title="Contact" />
      <OfflineBanner />
      {contact && <ContactPage key={contactId} {...opened} contact={contact} />}
      {!contact && opened.error === null && <SkeletonRows label="Loading contact" />}
      {!contact && opened.error !== null && <ErrorView message={explain(opened.error)} onRetry={opened.reload} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '45%' } });
