import type { Channel } from '@live-chat-crm/contract';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BadgedTitle } from '../../components/BadgedTitle';
import { ChannelDisc } from '../../components/ChannelDisc';
import { space, type Tone } from '../../theme';
import { Badge, Text } from '../../ui';

export function standingOf({ status, disconnected }: Channel): { title: string; tone: Tone } {
  if (disconnected) return { title: 'Disconnected', tone: 'neutral' };
  return status === 'connected' ? { title: 'Connected', tone: 'success' } : { title: 'Error', tone: 'danger' };
}

/** A channel's name, status and last error. */
export function ChannelFace({ channel, hint }: { channel: Channel; hint: string }): ReactElement {
  const { type, label, disconnected, lastError } = channel;
  return (
    <View style={styles.face}>
      <ChannelDisc type={type} size={40} />
      <View style={styles.texts}>
        <BadgedTitle title={label} badge={<Badge {...standingOf(channel)} />} />
        {hint !== label && (
          <Text variant="hint" color="faintText">
            {hint}
          </Text>
        )}
        {!disconnected && lastError !== null && (
          <Text variant="preview" color="dangerText">
            {lastError}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  face: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1, gap: 2 },
});
