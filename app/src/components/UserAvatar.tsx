import type { User } from '@live-chat-crm/contract';
import type { ReactElement } from 'react';
import { mediaUrl } from '../store';
import { Avatar } from '../ui';

export function UserAvatar({ user, size }: { user: User; size?: number }): ReactElement {
  return <Avatar name={user.displayName} imageUrl={user.avatarUrl && mediaUrl(user.avatarUrl)} size={size} />;
}
