import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radii, space, TAP_SIZE, themedStyles, type Tone } from '../theme';
import type { Action } from './action';
import { Button } from './Button';
import { IconDisc } from './Icon';
import { TONE_GLYPHS } from './Notice';
import { Text } from './Text';

const GLANCE_MS = 2600;
const READING_MS = 6000;

interface Extras {
  detail?: string;
  action?: Action;
}

interface Content extends Extras {
  title: string;
  tone: Tone;
}

let current: { content: Content; endsAt: number } | undefined;

function present(content: Content, visibilityTime: number): void {
  current = { content, endsAt: Date.now() + visibilityTime };
  Toast.show({ type: 'card', props: content, visibilityTime, onHide: () => (current = undefined) });
}

function needsReading({ tone, action, detail }: Content): boolean {
  return tone === 'danger' || Boolean(action ?? detail);
}

function toastOf(tone: Tone): (title: string, extras?: Extras) => void {
  return (title, extras = {}) => {
    const content = { title, tone, ...extras };
    present(content, needsReading(content) ? READING_MS : GLANCE_MS);
    AccessibilityInfo.announceForAccessibility(title);
  };
}

export const toast = { success: toastOf('success'), info: toastOf('accent'), error: toastOf('danger') };

/** A brief one fits between the header's buttons, and a longer one goes under them: the next tap is often on Back. */
function ToastBody(content: Content): ReactElement {
  const { title, detail, tone, action } = content;
  const { width } = useWindowDimensions();
  const styles = useStyles();
  return (
    <View
      style={[styles.card, needsReading(content) ? styles.underHeader : { width: width - 2 * (TAP_SIZE + space.xxs) }]}
    >
      <IconDisc icon={TONE_GLYPHS[tone]} tone={tone} size={28} />
      <View role="alert" style={styles.texts}>
        <Text weight="700">{title}</Text>
        {detail ? (
          <Text variant="preview" color="secondText">
            {detail}
          </Text>
        ) : null}
      </View>
      {action && (
        <Button
          title={action.title}
          variant="soft"
          size="small"
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

// The library only slides a finished toast off screen, where a screen reader or the Tab key would still find it.
const LAYOUTS: ToastConfig = {
  card: ({ isVisible, props }) => (isVisible ? <ToastBody {...props} /> : null),
  // Drawn off screen until the first toast, and wider than a small phone.
  success: () => null,
};

/** A toast shown in a sheet moves to the host underneath when that sheet closes. */
function handOver(): void {
  const remaining = (current?.endsAt ?? 0) - Date.now();
  if (current && remaining > 0) present(current.content, remaining);
}

export function ToastHost(): ReactElement {
  const { top } = useSafeAreaInsets();
  useEffect(() => handOver, []);
  return <Toast config={LAYOUTS} topOffset={top + space.xxs} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    maxWidth: 420,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  underHeader: { width: '92%', marginTop: 64, borderColor: colors.switchOff },
  texts: { flex: 1, paddingVertical: space.lg },
}));
