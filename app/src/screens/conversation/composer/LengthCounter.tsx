import { countSmsParts } from '@live-chat-crm/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '../../../ui';

const NEAR_LIMIT = 0.9;

interface Props {
  text: string;
  limit: number;
  isSms: boolean;
}

function figure(count: number): string {
  return count.toLocaleString('en-US');
}

/** Silent until the text nears its limit, or costs more than one SMS. */
export function LengthCounter({ text, limit, isSms }: Props): ReactElement | null {
  const excess = text.length - limit;
  const parts = isSms && excess <= 0 ? countSmsParts(text) : 1;
  if (parts <= 1 && text.length < limit * NEAR_LIMIT) return null;

  const count = `${figure(text.length)} / ${figure(limit)}`;
  if (excess > 0) {
    return (
      <Text variant="label" color="dangerText" role="alert" style={styles.counter}>
        Too long by {figure(excess)} · {count}
      </Text>
    );
  }
  return (
    <Text variant="hint" color="faintText" style={styles.counter}>
      {parts > 1 ? `${parts} SMS parts · ${count}` : count}
    </Text>
  );
}

const styles = StyleSheet.create({
  counter: { paddingHorizontal: 14, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
