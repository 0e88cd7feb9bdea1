import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radii, space, themedStyles, type Tone } from '../theme';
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

function toastOf(tone: Tone): (title: string, extras?: Extras) => void {
  return (title, extras = {}) => {
    const needsReading = tone === 'danger' || extras.action || extras.detail;
    present({ title, tone, ...extras }, needsReading ? READING_MS : GLANCE_MS);
    AccessibilityInfo.announceForAccessibility(title);
  };
}

export const toast = { success: toastOf('success'), info: toastOf('accent'), error: toastOf('danger') };

function ToastBody({ title, detail, tone, action }: Content): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.card}>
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
  return <Toast config={LAYOUTS} topOffset={top + space.sm} />;
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    width: '92%',
    maxWidth: 420,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
    boxShadow: `0 8px 24px ${colors.shadow}`,
  },
  texts: { flex: 1, paddingVertical: space.lg },
}));
