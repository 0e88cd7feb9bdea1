import type { Conversation, ConversationChanges } from '@live-chat-crm/contract';
import Archive from 'lucide-react-native/icons/archive';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserCheck from 'lucide-react-native/icons/user-check';
import { explain } from '../../api';
import { changeConversation } from '../../store';
import { toast } from '../../ui';
import type { SwipeAction } from './SwipeRow';

function change(id: string, changes: ConversationChanges): void {
  changeConversation(id, changes).catch((error: unknown) => toast.error(explain(error)));
}

function changeWithUndo(conversation: Conversation, title: string, changes: ConversationChanges): void {
  const { id, contactName, assigneeId, status } = conversation;
  const undo = changes.status ? { status } : { assigneeId };
  toast.success(title, { detail: contactName, action: { title: 'Undo', onPress: () => change(id, undo) } });
  change(id, changes);
}

export function takeAction(conversation: Conversation, myId: string): SwipeAction | undefined {
  if (conversation.assigneeId === myId) return undefined;
  const run = (): void => changeWithUndo(conversation, 'Assigned to you', { assigneeId: myId });
  return { title: 'Assign to me', icon: UserCheck, tone: 'accent', run };
}

export function statusAction(conversation: Conversation): SwipeAction {
  const close = (): void => changeWithUndo(conversation, 'Conversation closed', { status: 'closed' });
  const reopen = (): void => changeWithUndo(conversation, 'Conversation reopened', { status: 'open' });
  return conversation.status === 'open'
    ? { title: 'Close', icon: Archive, tone: 'success', run: close }
    : { title: 'Reopen', icon: RotateCcw, tone: 'warning', run: reopen };
}
