import { endpoints, type Tag } from '@live-chat-crm/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAttempt } from '../../hooks/useAttempt';
import { counted } from '../../lib/counted';
import { call, readCountedTags } from '../../store';
import { radii, space, translucent } from '../../theme';
import { confirm, IconButton, ListRow, toast } from '../../ui';
import { ColorDot } from './TagColors';

function consequence(contactCount: number): string {
  if (contactCount === 0) return 'No contact has this tag.';
  const holders = `${counted(contactCount, 'contact')} ${contactCount === 1 ? 'has' : 'have'}`;
  return `${holders} this tag, and will lose it. This can't be undone.`;
}

/** Counts afresh, as teammates may have used the tag since the list was read. */
async function deleteIfConfirmed(id: string): Promise<void> {
  const tag = (await readCountedTags()).find((one) => one.id === id);
  if (!tag) return;
  const agreed = await confirm({
    title: `Delete “${tag.name}”?`,
    message: consequence(tag.contactCount),
    confirmTitle: 'Delete',
    destructive: true,
    icon: Trash2,
  });
  if (!agreed) return;
  await call(endpoints.deleteTag, { params: { id } });
  toast.success('Tag deleted');
}

interface Props {
  tag: Tag;
  contactCount: number | undefined;
  onEdit: () => void;
}

export function TagRow({ tag, contactCount, onEdit }: Props): ReactElement {
  const { attempt } = useAttempt();
  return (
    <ListRow
      title={tag.name}
      hint={contactCount === undefined ? undefined : counted(contactCount, 'contact')}
      style={styles.row}
      leading={
        <View style={[styles.disc, { backgroundColor: translucent(tag.color, 0.14) }]}>
          <ColorDot color={tag.color} size={14} />
        </View>
      }
      trailing={
        <View style={styles.actions}>
          <IconButton icon={Pencil} label={`Rename ${tag.name}`} onPress={onEdit} />
          <IconButton
            icon={Trash2}
            label={`Delete ${tag.name}`}
            onPress={() => attempt(() => deleteIfConfirmed(tag.id))}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { paddingEnd: space.xs, paddingVertical: 10 },
  disc: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
  actions: { flexDirection: 'row' },
});
