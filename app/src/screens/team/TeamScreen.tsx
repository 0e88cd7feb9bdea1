import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { useState, type ReactElement } from 'react';
import { OfflineBanner } from '../../components/OfflineBanner';
import { UserAvatar } from '../../components/UserAvatar';
import { counted } from '../../lib/counted';
import { useMe, useUser, useUsers } from '../../store';
import { Badge, Button, FormScroll, Header, ListRow, RowGroup, Screen, Sheet, SkeletonRows } from '../../ui';
import { InviteForm } from './InviteForm';
import { MemberActions } from './MemberActions';
import { ROLES } from './RoleChoice';

export function TeamScreen(): ReactElement {
  const me = useMe();
  const users = useUsers();
  const [inviting, setInviting] = useState(false);
  // The id outlasts `open`, so the sheet keeps its content while it closes.
  const [chosen, setChosen] = useState({ id: '', open: false });
  const member = useUser(chosen.id);
  const closeMember = (): void => setChosen({ ...chosen, open: false });

  return (
    <Screen>
      <Header title="Team" />
      <OfflineBanner />
      <FormScroll>
        <Button title="Invite a teammate" icon={UserRoundPlus} onPress={() => setInviting(true)} />
        {users.length === 0 ? (
          <SkeletonRows count={3} />
        ) : (
          <RowGroup title={counted(users.length, 'member')}>
            {users.map((user) => (
              <ListRow
                key={user.id}
                title={user.id === me.id ? `${user.displayName} (you)` : user.displayName}
                label={`${user.displayName}, ${ROLES[user.role].title}`}
                hint={user.email}
                leading={<UserAvatar user={user} size={40} />}
                trailing={<Badge title={ROLES[user.role].title} tone={user.role === 'admin' ? 'accent' : 'neutral'} />}
                onPress={() => setChosen({ id: user.id, open: true })}
              />
            ))}
          </RowGroup>
        )}
      </FormScroll>
      <Sheet visible={inviting} title="Invite a teammate" onClose={() => setInviting(false)}>
        <InviteForm />
      </Sheet>
      <Sheet visible={chosen.open && member !== undefined} title={member?.displayName ?? ''} onClose={closeMember}>
        {member && <MemberActions key={member.id} member={member} isMe={member.id === me.id} />}
      </Sheet>
    </Screen>
  );
}
