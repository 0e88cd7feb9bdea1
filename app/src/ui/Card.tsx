import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii, space, themedStyles } from '../theme';
import { Text } from './Text';

interface CardProps {
  title?: string;
  /** A control at the end of the title's line. */
  action?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function Card({ title, action, style, children }: CardProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.padded, style]}>
      {title !== undefined && (
        <View style={styles.heading}>
          <Text variant="cardTitle" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
          {action ? <View style={styles.action}>{action}</View> : null}
        </View>
      )}
      {children}
    </View>
  );
}

/** A card of list rows with dividers between them, under an optional caption. */
export function RowGroup({ title, children }: { title?: string; children: ReactNode }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.group}>
      {title !== undefined && (
        <Text variant="label" color="faintText" role="heading" aria-level={2} style={styles.caption}>
          {title}
        </Text>
      )}
      <View style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as ReactElement).key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { borderWidth: 1, borderColor: colors.cardBorder, borderRadius: radii.card, backgroundColor: colors.card },
  padded: { padding: space.lg, gap: space.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  title: { flexGrow: 1, flexShrink: 1 },
  action: { marginVertical: -space.sm },
  group: { gap: space.sm },
  caption: { paddingHorizontal: space.xxs, paddingTop: space.xxs },
  divider: { height: 1, marginHorizontal: 14, backgroundColor: colors.divider },
}));
