import { LIMITS, type Contact } from '@live-chat-crm/contract';
import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ShowMore } from '../../components/ShowMore';
import { useFirstFew } from '../../hooks/useFirstFew';
import { useTags } from '../../store';
import { space } from '../../theme';
import { Chip, EmptyView, Header, IconButton, Screen, SearchField } from '../../ui';
import { ColorDot } from '../tags/TagColors';
import { ContactRows } from './ContactRows';

export function ContactsTab(): ReactElement {
  const { navigate } = useNavigation();
  const tags = useTags();
  const filters = useFirstFew(tags);
  const [search, setSearch] = useState('');
  const [chosenTagId, setChosenTagId] = useState<string>();
  // A teammate may delete the chosen tag.
  const tagId = tags.find(({ id }) => id === chosenTagId)?.id;
  const open = useCallback(({ id }: Contact) => navigate('Contact', { contactId: id }), [navigate]);
  const create = (): void => navigate('NewContact');

  function showAll(): void {
    setSearch('');
    setChosenTagId(undefined);
  }

  const empty =
    search.trim() || tagId ? (
      <EmptyView
        icon={SearchX}
        title="No contact matches"
        message="Search by name, phone, email or company."
        action={{ title: 'Show all contacts', onPress: showAll }}
      />
    ) : (
      <EmptyView
        icon={UsersRound}
        title="No contacts yet"
        message="Everyone who writes to you appears here."
        action={{ title: 'Add a contact', onPress: create }}
      />
    );

  return (
    <Screen>
      <Header
        large
        title="Contacts"
        actions={<IconButton icon={Plus} label="New contact" fill="accent" onPress={create} />}
      />
      <SearchField
        label="Search contacts"
        placeholder="Name, phone, email or company"
        maxLength={LIMITS.searchText}
        value={search}
        onChangeText={setSearch}
        style={styles.search}
      />
      {tags.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.filters}
          contentContainerStyle={styles.chips}
        >
          {filters.shown.map(({ id, name, color }) => (
            <Chip
              key={id}
              title={name}
              label={`Tagged ${name}`}
              leading={<ColorDot color={color} />}
              selected={id === tagId}
              onPress={() => setChosenTagId(id === tagId ? undefined : id)}
            />
          ))}
          <ShowMore list={filters} noun="tag" />
        </ScrollView>
      )}
      <OfflineBanner />
      <ContactRows search={search} tagId={tagId} empty={empty} onPress={open} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginBottom: space.xxs },
  filters: { flexGrow: 0, flexShrink: 0 },
  chips: { gap: space.sm, paddingHorizontal: space.lg },
});
