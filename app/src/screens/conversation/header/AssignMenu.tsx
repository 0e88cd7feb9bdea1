import { canSee, type Conversation, type User } from '@live-chat-crm/contract';
import { useNavigation } from '@react-navigation/native';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { reportAs } from '../../../components/feedback';
import { UserAvatar } from '../../../components/UserAvatar';
import { changeConversation, syncedState, useUser } from '../../../store';
import { viewerOf } from '../../../sync';
import { IconDisc, Sheet, Tappable, toast } from '../../../ui';
import { AssigneeChoices } from './AssigneeChoices';

/** Shows who has the conversation, and opens the list of who could. */
export function AssignMenu({ conversation: { id, assigneeId } }: { conversation: Conversation }): ReactElement {
  const navigation = useNavigation();
  const assignee = useUser(assigneeId);
  const [open, setOpen] = useState(false);

  async function assign(user: User | null): Promise<void> {
    const chosenId = user?.id ?? null;
    setOpen(false);
    if (chosenId === assigneeId) return;
    await changeConversation(id, { assigneeId: chosenId });
    if (!user || canSee(viewerOf(syncedState()), chosenId)) return;
    // Handed over, it is no longer this agent's to see.
    toast.success(`Assigned to ${user.displayName}`);
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <>
      <Tappable
        label={assignee ? `Assign, now with ${assignee.displayName}` : 'Assign'}
        onPress={() => setOpen(true)}
        style={styles.button}
      >
        {assignee ? (
          <UserAvatar user={assignee} size={32} />
        ) : (
          <IconDisc icon={UserRoundPlus} size={32} tone="neutral" />
        )}
      </Tappable>
      <Sheet visible={open} title="Assign conversation" onClose={() => setOpen(false)}>
        <AssigneeChoices
          assigneeId={assigneeId}
          onChoose={(user) => assign(user).catch(reportAs("Couldn't assign the conversation"))}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ button: { alignItems: 'center' } });
