import Trash from 'lucide-react-native/icons/trash';
import { discardMessage } from '../store';
import { confirm } from '../ui';

/** Drops a failed message from the outbox, once the user has confirmed it. */
export async function askToDiscard(messageId: string): Promise<void> {
  const confirmed = await confirm({
    title: 'Discard this message?',
    message: 'It was never sent, and this device has the only copy.',
    confirmTitle: 'Discard',
    destructive: true,
    icon: Trash,
  });
  if (confirmed) discardMessage(messageId);
}
