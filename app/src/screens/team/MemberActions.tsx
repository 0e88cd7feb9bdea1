import { endpoints, type OneTimeLink, type Role, type User } from '@live-chat-crm/contract';
import KeyRound from 'lucide-react-native/icons/key-round';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { useState, type ReactElement } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { useInstantSetting } from '../../hooks/useInstantSetting';
import { call } from '../../store';
import { Button, confirm, toast } from '../../ui';
import { LinkHandout } from './LinkHandout';
import { RoleChoice } from './RoleChoice';

function confirmSteppingDown(): Promise<boolean> {
  return confirm({
    title: 'Become an agent?',
    message: 'Only another admin can make you an admin again.',
    confirmTitle: 'Become an agent',
    destructive: true,
  });
}

async function removeMember({ id, displayName }: User): Promise<void> {
  const agreed = await confirm({
    title: `Remove ${displayName}?`,
    message: 'They are signed out at once, and their chats become unassigned.',
    confirmTitle: 'Remove',
    icon: UserRoundMinus,
    destructive: true,
  });
  if (!agreed) return;
  await call(endpoints.removeUser, { params: { id } });
  toast.success(`${displayName} was removed`);
}

export function MemberActions({ member, isMe }: { member: User; isMe: boolean }): ReactElement {
  const params = { id: member.id };
  const [resetLink, setResetLink] = useState<OneTimeLink>();
  const linking = useAttempt();
  const removal = useAttempt();
  const [role, setRole] = useInstantSetting(member.role, (role) =>
    call(endpoints.changeRole, { params, body: { role } }),
  );

  async function changeRole(wanted: Role): Promise<void> {
    if (wanted !== role && (!isMe || (await confirmSteppingDown()))) setRole(wanted);
  }

  if (resetLink) return <LinkHandout link={resetLink} email={member.email} />;
  return (
    <>
      <RoleChoice value={role} onChange={(wanted) => void changeRole(wanted)} />
      <Button
        title="Make a password-reset link"
        icon={KeyRound}
        variant="secondary"
        busy={linking.busy}
        onPress={() => linking.attempt(() => call(endpoints.createResetLink, { params }).then(setResetLink))}
      />
      {!isMe && (
        <Button
          title="Remove from team"
          icon={UserRoundMinus}
          variant="dangerOutline"
          disabled={removal.busy}
          onPress={() => removal.attempt(() => removeMember(member))}
        />
      )}
    </>
  );
}
