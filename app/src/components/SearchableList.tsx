import { matchesSearch } from '@live-chat-crm/contract';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useFirstFew } from '../hooks/useFirstFew';
import { EmptyView, SearchField } from '../ui';
import { ShowMore } from './ShowMore';

const SEARCHABLE_FROM = 8;

interface Props<Item> {
  items: Item[];
  noun: string;
  /** Takes the list's place while there are no items at all. */
  empty: ReactElement;
  children: (shown: Item[], matches: number) => ReactNode;
}

/** A page's list of named things, which gains a search field once it is long. */
export function SearchableList<Item extends { name: string }>(props: Props<Item>): ReactElement {
  const { items, noun, empty, children } = props;
  const [search, setSearch] = useState('');
  const matching = items.filter(({ name }) => matchesSearch(search, [name]));
  const list = useFirstFew(matching);
  if (items.length === 0) return empty;
  return (
    <>
      {(items.length >= SEARCHABLE_FROM || search !== '') && (
        <SearchField label={`Search ${noun}s`} value={search} onChangeText={setSearch} />
      )}
      {matching.length > 0 ? (
        children(list.shown, matching.length)
      ) : (
        <EmptyView
          icon={SearchX}
          message={`No ${noun} has that in its name.`}
          action={{ title: `Show all ${noun}s`, onPress: () => setSearch('') }}
        />
      )}
      <ShowMore list={list} noun={noun} />
    </>
  );
}
