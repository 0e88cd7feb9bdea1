import type { Tag } from '@live-chat-crm/contract';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, space, translucent } from '../theme';
import { Icon, Tappable, Text } from '../ui';

/** A name this short is never squeezed by a long one beside it. */
const SHORT_NAME = 6;

interface Props {
  tag: Pick<Tag, 'name' | 'color'>;
  /** Makes it a larger chip that removes the tag when tapped. */
  onRemove?: () => void;
  disabled?: boolean;
}

/** The colour is in the dot and the tint, as most tag colours are too pale to read as text. */
export function TagChip({ tag: { name, color }, onRemove, disabled }: Props): ReactElement {
  const tint = { backgroundColor: translucent(color, 0.09), borderColor: translucent(color, 0.2) };
  const face = (
    <View style={[styles.chip, onRemove && styles.large, name.length <= SHORT_NAME && styles.whole, tint]}>
      <View style={[styles.dot, { backgroundColor: color }]} />
      <Text variant={onRemove ? 'preview' : 'time'} weight="600" numberOfLines={1} style={styles.name}>
        {name}
      </Text>
      {onRemove && <Icon icon={X} size={14} />}
    </View>
  );
  if (!onRemove) return face;
  return (
    <Tappable label={`Remove tag ${name}`} deliberate disabled={disabled} onPress={onRemove} style={styles.target}>
      {face}
    </Tappable>
  );
}

/** A row's first tags, and how many more it has. */
export function TagLine({ tags, shown = 2 }: { tags: Tag[]; shown?: number }): ReactElement | null {
  if (tags.length === 0) return null;
  return (
    <View style={styles.line}>
      {tags.slice(0, shown).map((tag) => (
        <TagChip key={tag.id} tag={tag} />
      ))}
      {tags.length > shown && (
        <Text variant="time" weight="700" color="faintText">
          +{tags.length - shown}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xxs,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radii.pill,
  },
  large: { minHeight: 34, gap: space.xs, paddingHorizontal: space.md },
  whole: { flexShrink: 0 },
  target: { maxWidth: '100%' },
  dot: { width: 7, height: 7, borderRadius: radii.pill },
  name: { flexShrink: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
