import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '../theme';
import type { Action } from './action';
import { Button } from './Button';
import { IconDisc } from './Icon';
import { Text } from './Text';

interface Props {
  icon: LucideIcon;
  tone?: Tone;
  title?: string;
  message: string;
  action?: Action;
}

/** Fills the place of content that is not there, and says what to do next. */
export function EmptyView({ icon, tone, title, message, action }: Props): ReactElement {
  return (
    <View style={styles.middle}>
      <IconDisc icon={icon} size={64} tone={tone} />
      {title ? (
        <Text variant="header" centered>
          {title}
        </Text>
      ) : null}
      <Text color="secondText" centered style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} pill style={styles.action} />}
    </View>
  );
}

export function ErrorView({ message, onRetry }: { message: string; onRetry: () => void }): ReactElement {
  return (
    <EmptyView icon={CircleAlert} tone="danger" message={message} action={{ title: 'Try again', onPress: onRetry }} />
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md, padding: space.xxl },
  message: { maxWidth: 320 },
  action: { marginTop: space.xs },
});
