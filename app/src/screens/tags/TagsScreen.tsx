import type { Tag } from '@live-chat-crm/contract';
import Plus from 'lucide-react-native/icons/plus';
import TagGlyph from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { OfflineBanner } from '../../components/OfflineBanner';
import { SearchableList } from '../../components/SearchableList';
import { counted } from '../../lib/counted';
import { readCountedTags, useFetched, useTags } from '../../store';
import { EmptyView, FormScroll, Header, IconButton, RowGroup, Screen, Sheet } from '../../ui';
import { TagForm } from './TagForm';
import { TagRow } from './TagRow';

export function TagsScreen(): ReactElement {
  const tags = useTags();
  const { data } = useFetched(readCountedTags);
  const counts = new Map(data?.map(({ id, contactCount }) => [id, contactCount]));
  // The tag outlasts `open`, so the sheet keeps its content while it closes.
  const [editing, setEditing] = useState<{ open: boolean; tag?: Tag }>({ open: false });
  const create = (): void => setEditing({ open: true });
  const close = (): void => setEditing({ ...editing, open: false });

  const empty = (
    <EmptyView
      icon={TagGlyph}
      title="No tags yet"
      message="Tags group contacts, such as “hot-lead” or “VIP”. The whole team shares them."
      action={{ title: 'Create a tag', onPress: create }}
    />
  );

  return (
    <Screen>
      <Header title="Tags" actions={<IconButton icon={Plus} label="New tag" fill="accent" onPress={create} />} />
      <OfflineBanner />
      <FormScroll>
        <SearchableList items={tags} noun="tag" empty={empty}>
          {(shown, matches) => (
            <RowGroup title={counted(matches, 'tag')}>
              {shown.map((tag) => (
                <TagRow
                  key={tag.id}
                  tag={tag}
                  contactCount={data && (counts.get(tag.id) ?? 0)}
                  onEdit={() => setEditing({ open: true, tag })}
                />
              ))}
            </RowGroup>
          )}
        </SearchableList>
      </FormScroll>
      <Sheet visible={editing.open} title={editing.tag ? 'Edit tag' : 'New tag'} onClose={close}>
        <TagForm key={editing.tag?.id} tag={editing.tag} onSaved={close} />
      </Sheet>
    </Screen>
  );
}
