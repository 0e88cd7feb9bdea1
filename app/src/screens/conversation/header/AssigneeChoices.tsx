import { matchesSearch, type User } from '@live-chat-crm/contract';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { UserAvatar } from '../../../components/UserAvatar';
import { useMe, useUsers } from '../../../store';
import { space } from '../../../theme';
import { ChoiceRow, ListRow, SearchField, Text } from '../../../ui';

/** A longer list than this gets a search field. */
const SHORT_LIST = 6;

interface Props {
  assigneeId: string | null;
  onChoose: (user: User | null) => void;
}

function presenceOf({ availability, role }: User): string {
  return (availability === 'online' ? 'Online' : 'Away') + (role === 'admin' ? ' · Admin' : '');
}

export function AssigneeChoices({ assigneeId, onChoose }: Props): ReactElement {
  const me = useMe();
  const teammates = useUsers().filter(({ id }) => id !== me.id);
  const [search, setSearch] = useState('');
  const found = [me, ...teammates].filter(({ displayName, email }) => matchesSearch(search, [displayName, email]));

  return (
    <>
      {teammates.length > SHORT_LIST && (
        <SearchField label="Search teammates" value={search} onChangeText={setSearch} />
      )}
      <View>
        <View role="radiogroup" aria-label="Assignee">
          {found.map((user) => (
            <ChoiceRow
              key={user.id}
              title={user === me ? 'Me' : user.displayName}
              hint={user === me ? me.displayName : presenceOf(user)}
              leading={<UserAvatar user={user} size={40} />}
              chosen={user.id === assigneeId}
              onPress={() => onChoose(user)}
              style={styles.row}
            />
          ))}
        </View>
        {found.length === 0 && <Text color="secondText">No teammate has that name.</Text>}
        <ListRow
          title="Unassign"
          hint={assigneeId === null ? 'Nobody has this conversation' : 'Any agent can pick it up'}
          icon={UserRoundX}
          tone="neutral"
          trailing={null}
          disabled={assigneeId === null}
          onPress={() => onChoose(null)}
          style={styles.row}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0, paddingVertical: space.sm } });
