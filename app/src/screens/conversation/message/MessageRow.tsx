import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ThreadMessage } from '../../../store';
import { space } from '../../../theme';
import { Bubble } from './Bubble';
import { FailedSend } from './FailedSend';
import { SystemNote } from './SystemNote';

export const MessageRow = memo(function MessageRow({ message }: { message: ThreadMessage }): ReactElement {
  const { direction, note, status } = message;
  const isEvent = direction === 'system' && note?.kind !== 'private';
  return (
    <View testID={isEvent ? 'system-note' : 'message'} style={styles.row}>
      {isEvent ? <SystemNote message={message} /> : <Bubble message={message} />}
      {status === 'failed' && <FailedSend key={message.id} message={message} />}
    </View>
  );
});

const styles = StyleSheet.create({ row: { paddingHorizontal: 14, paddingVertical: space.xxs } });
