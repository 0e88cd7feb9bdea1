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
import { useContact, useMe, useSeesEverything, type OpenContact } from '../../store';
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

function ConversationsCard({ conversations, loading, error }: OpenContact): ReactElement {
  const open = useOpenConversation();
  const seesEverything = useSeesEverything();
  const none = `${seesEverything ? 'None yet' : 'None that you can see'}. Tap Message to start one.`;
  return (
    <Card title="Conversations">
      {conversations.length === 0 &&
        (loading ? (
          <Skeleton height={20} />
        ) : (
          <Text color="faintText">{error === null ? none : 'Couldn’t load their conversations.'}</Text>
        ))}
      {conversations.map((one) => (
        <ConversationLink key={one.id} conversation={one} onPress={() => open(one.id)} />
      ))}
    </Card>
  );
}

function ContactPage(opened: OpenContact & { contact: Contact }): ReactElement {
  const { contact, subscriptions, conversations, loading } = opened;
  const contactId = contact.id;
  const { navigate } = useNavigation();
  const isAdmin = useMe().role === 'admin';
  const editor = useContactEditor(contact);
  useLeaveGuard(editor.edited);

  const actions = (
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
      {editor.conflict && <ConflictNotice {...editor.conflict} />}
      <FormScroll>
        <ContactSummary contact={contact} actions={actions} />
        <TagsCard contact={contact} />
        <FlowsCard contactId={contactId} subscriptions={subscriptions} loading={loading} />
        <DetailsCard form={editor.form} />
        <CustomFieldsCard form={editor.form} />
        <ConversationsCard {...opened} />
        {isAdmin && (
          <RowGroup>
            <ListRow
              icon={Merge}
              title="Merge a duplicate"
              hint="Bring another contact into this one"
              onPress={() => navigate('MergeContact', { contactId })}
            />
          </RowGroup>
        )}
      </FormScroll>
      {editor.edited && <SaveBar {...editor} onCancel={editor.cancel} />}
    </>
  );
}

/** A contact that is merged away gives its place, and any unsaved edits, to the one that took it in. */
function FollowedContact({ askedId }: { askedId: string }): ReactElement {
  const [contactId, setContactId] = useState(askedId);
  const opened = useContact(contactId);
  if (opened.contact?.mergedIntoId) setContactId(opened.contact.mergedIntoId);
  // The cache has no contact for a moment after a merge or a server reset, which must not cost the form its text.
  const [contact, setContact] = useState(opened.contact);
  if (opened.contact && opened.contact !== contact) setContact(opened.contact);

  if (!contact && opened.error === null) return <SkeletonRows label="Loading contact" />;
  if (!contact) return <ErrorView message={explain(opened.error)} onRetry={opened.reload} />;
  return (
    <>
      {contactId !== askedId && (
        <Notice strip tone="accent" icon={Merge} message="The contact that you opened was merged into this one." />
      )}
      <ContactPage {...opened} contact={contact} />
    </>
  );
}

export function ContactScreen({ route: { params } }: ScreenProps<'Contact'>): ReactElement {
  return (
    <Screen>
      <Header title="Contact" />
      <OfflineBanner />
      <FollowedContact key={params.contactId} askedId={params.contactId} />
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, minWidth: '45%' } });
