import { TAG_COLORS, type Tag } from '@live-chat-crm/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, themedStyles } from '../../theme';
import { Tappable } from '../../ui';

/** In the order of `TAG_COLORS`. */
const COLOR_NAMES = ['Blue', 'Amber', 'Green', 'Red', 'Violet', 'Pink', 'Grey'];

/** The colour that the fewest tags have, so that new tags look unlike each other. */
export function leastUsedColor(tags: Tag[]): string {
  const uses = (color: string): number => tags.filter((tag) => tag.color === color).length;
  return TAG_COLORS.reduce((least, color) => (uses(color) < uses(least) ? color : least));
}

export function ColorDot({ color, size = 8 }: { color: string; size?: number }): ReactElement {
  return <View style={{ width: size, height: size, borderRadius: radii.pill, backgroundColor: color }} />;
}

export function ColorChoice({ value, onChange }: { value?: string; onChange: (color: string) => void }): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Colour" style={styles.swatches}>
      {TAG_COLORS.map((color, index) => (
        <Tappable
          key={color}
          role="radio"
          label={COLOR_NAMES[index] ?? color}
          aria-checked={color === value}
          onPress={() => onChange(color)}
          style={styles.target}
        >
          <View style={[styles.ring, color === value && styles.chosen]}>
            <ColorDot color={color} size={24} />
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  target: { alignItems: 'center' },
  ring: { padding: 3, borderWidth: 2, borderColor: 'transparent', borderRadius: radii.pill },
  chosen: { borderColor: colors.text },
}));
