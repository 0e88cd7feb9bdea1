import { LIMITS, type Contact } from '@live-chat-crm/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { returnToContact } from '../../navigation/returnToContact';
import type { ScreenProps } from '../../navigation/routes';
import { useContact } from '../../store';
import { space } from '../../theme';
import { EmptyView, Header, Screen, SearchField } from '../../ui';
import { ContactRows } from './ContactRows';
import { MergeReview } from './MergeReview';

export function MergeContactScreen({ navigation, route }: ScreenProps<'MergeContact'>): ReactElement {
  const { contactId } = route.params;
  const { contact } = useContact(contactId);
  const [search, setSearch] = useState('');
  const [source, setSource] = useState<Contact>();

  return (
    <Screen>
      <Header title="Merge a duplicate" subtitle={contact && `Into ${contact.name}`} />
      {contact && source ? (
        <MergeReview
          target={contact}
          source={source}
          onCancel={() => setSource(undefined)}
          onMerged={() => returnToContact(navigation, contactId)}
        />
      ) : (
        <>
          <SearchField
            label="Search for the duplicate"
            maxLength={LIMITS.searchText}
            value={search}
            onChangeText={setSearch}
            style={styles.search}
          />
          <ContactRows
            search={search}
            exceptId={contactId}
            empty={<EmptyView icon={SearchX} message="No other contact found. Try a name, phone, email or company." />}
            onPress={setSource}
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginTop: space.lg, marginBottom: space.xxs },
});
