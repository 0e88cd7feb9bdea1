import type { ReactElement } from 'react';
import { radii, space, themedStyles } from '../theme';
import { Text } from '../ui';

/** A link or snippet for the user to copy. */
export function QuotedValue({ value }: { value: string }): ReactElement {
  const styles = useStyles();
  return (
    <Text variant="preview" selectable style={styles.value}>
      {value}
    </Text>
  );
}

const useStyles = themedStyles((colors) => ({
  value: { padding: space.md, borderRadius: radii.field, backgroundColor: colors.inset },
}));
