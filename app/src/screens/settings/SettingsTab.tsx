import { useNavigation } from '@react-navigation/native';
import Building2 from 'lucide-react-native/icons/building-2';
import Cable from 'lucide-react-native/icons/cable';
import Tag from 'lucide-react-native/icons/tag';
import UsersRound from 'lucide-react-native/icons/users-round';
import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactElement } from 'react';
import { OfflineBanner } from '../../components/OfflineBanner';
import { UserAvatar } from '../../components/UserAvatar';
import { useChannels, useMe, useWorkspace } from '../../store';
import { Badge, FormScroll, Header, ListRow, RowGroup, Screen } from '../../ui';
import { AlertSettings } from './AlertSettings';
import { Preferences } from './Preferences';
import { SignOutButton } from './SignOutButton';
import { SuspendedFlowsNotice } from './SuspendedFlowsNotice';

export function SettingsTab(): ReactElement {
  const { navigate } = useNavigation();
  const me = useMe();
  const workspace = useWorkspace();
  const channelFailing = useChannels().some(({ status }) => status === 'error');
  const isAdmin = me.role === 'admin';

  return (
    <Screen>
      <Header large title="Settings" />
      <OfflineBanner />
      <FormScroll>
        {isAdmin && <SuspendedFlowsNotice />}
        <RowGroup>
          <ListRow
            label={`Profile, ${me.displayName}`}
            title={me.displayName}
            hint={me.email}
            leading={<UserAvatar user={me} size={48} />}
            onPress={() => navigate('Profile')}
          />
        </RowGroup>
        <AlertSettings />
        <Preferences />
        <RowGroup title={workspace?.name ?? 'Workspace'}>
          <ListRow icon={Tag} title="Tags" hint="Create, rename and delete" onPress={() => navigate('Tags')} />
          {isAdmin && [
            <ListRow
              key="channels"
              icon={Cable}
              title="Channels"
              hint="Where customers write to you"
              trailing={channelFailing ? <Badge tone="danger" title="Error" /> : undefined}
              onPress={() => navigate('Channels')}
            />,
            <ListRow
              key="flows"
              icon={Workflow}
              title="Smart Flows"
              hint="Automated message sequences"
              onPress={() => navigate('Flows')}
            />,
            <ListRow
              key="team"
              icon={UsersRound}
              title="Team"
              hint="Invites, roles and reset links"
              onPress={() => navigate('Team')}
            />,
            <ListRow
              key="workspace"
              icon={Building2}
              title="Workspace"
              hint="Name, visibility and AI drafts"
              onPress={() => navigate('Workspace')}
            />,
          ]}
        </RowGroup>
        <SignOutButton />
      </FormScroll>
    </Screen>
  );
}
