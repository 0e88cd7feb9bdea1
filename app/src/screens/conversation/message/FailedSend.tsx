import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { askToDiscard } from '../../../components/askToDiscard';
import { useAttempt } from '../../../hooks/useAttempt';
import { retryMessage, type ThreadMessage } from '../../../store';
import { space } from '../../../theme';
import { Text } from '../../../ui';
import { Pill } from '../Pill';

export function FailedSend({ message }: { message: ThreadMessage }): ReactElement {
  const { attempt, busy } = useAttempt();
  const retry = (): void => attempt(() => retryMessage(message));
  const discard = (): void => void askToDiscard(message.id);

  return (
    <View style={styles.column}>
      <Text variant="hint" color="dangerText" style={styles.reason}>
        {message.failureReason ?? 'The channel refused this message'}
      </Text>
      <View style={styles.actions}>
        {message.queued && <Pill label="Discard" title="Discard" icon={Trash} onPress={discard} />}
        <Pill label="Retry" title="Retry" icon={RotateCw} tone="danger" solid busy={busy} onPress={retry} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'flex-end', alignItems: 'flex-end', maxWidth: '82%', paddingTop: space.xxs },
  reason: { textAlign: 'right' },
  actions: { flexDirection: 'row', gap: space.sm },
});
