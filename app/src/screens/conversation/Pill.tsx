import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { radii, space, TONES, usePalette, type Tone } from '../../theme';
import { Icon, Tappable, Text } from '../../ui';
import type { TappableProps } from '../../ui/Tappable';

interface FaceProps {
  icon: LucideIcon;
  title?: string;
  /** The state that the title's action would change, shown before it. */
  status?: string;
  tone?: Tone;
  /** Swaps the tone's fill and ink, for a switch that is on. */
  solid?: boolean;
  busy?: boolean;
}

export function PillFace({ icon, title, status, tone = 'neutral', solid, busy }: FaceProps): ReactElement {
  const colors = usePalette();
  const { fill, ink } = solid ? ({ fill: TONES[tone].ink, ink: 'card' } as const) : TONES[tone];
  return (
    <View style={[styles.face, { backgroundColor: colors[fill] }]}>
      {busy ? (
        <ActivityIndicator aria-hidden size={15} color={colors[ink]} />
      ) : (
        <Icon icon={icon} size={15} color={ink} />
      )}
      {(status || title) && (
        <Text variant="label" color={ink} style={styles.shrinking}>
          {status && (
            <Text variant="hint" weight="500" color={ink}>
              {title ? `${status} · ` : status}
            </Text>
          )}
          {title}
        </Text>
      )}
    </View>
  );
}

type Props = FaceProps & Pick<TappableProps, 'label' | 'onPress' | 'role' | 'aria-checked' | 'disabled'>;

/** A compact control, for the strips above and below the thread. */
export function Pill({ icon, title, status, tone, solid, busy, ...control }: Props): ReactElement {
  return (
    <Tappable {...control} aria-busy={busy} style={title && styles.shrinking}>
      <PillFace {...{ icon, title, status, tone, solid, busy }} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  face: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: 32,
    paddingHorizontal: 10,
    paddingVertical: space.xxs,
    borderRadius: radii.tile,
  },
  shrinking: { flexShrink: 1 },
});
