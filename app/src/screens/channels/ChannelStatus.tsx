import { CHANNEL_NAMES, endpoints, type Channel, type TransportInfo } from '@live-chat-crm/contract';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChannelDisc } from '../../components/ChannelDisc';
import { useAttempt } from '../../hooks/useAttempt';
import { call } from '../../store';
import type { Tone } from '../../theme';
import { Badge, Button, Card, ListRow, Notice, toast } from '../../ui';

export function standingOf({ status, disconnected }: Channel): { title: string; tone: Tone } {
  if (disconnected) return { title: 'Disconnected', tone: 'neutral' };
  return status === 'connected' ? { title: 'Connected', tone: 'success' } : { title: 'Error', tone: 'danger' };
}

/** The server stores a channel whose check fails, so an accepted request is not yet good news. */
export function announceStatus({ lastError }: Channel, success: string): void {
  if (lastError === null) toast.success(success);
  else toast.error(lastError);
}

export function ChannelStatus({ channel, transport }: { channel: Channel; transport: TransportInfo }): ReactElement {
  const { id, type, disconnected, lastError } = channel;
  const { attempt, busy } = useAttempt();
  const test = async (): Promise<void> =>
    announceStatus(await call(endpoints.testChannel, { params: { id } }), 'The check passed');

  return (
    <Card>
      <ListRow
        title={CHANNEL_NAMES[type]}
        hint={transport.label}
        leading={<ChannelDisc type={type} size={40} />}
        trailing={<Badge {...standingOf(channel)} />}
        style={styles.flush}
      />
      {disconnected ? (
        <Notice tone="neutral" message="Its history is kept. Enter its settings again to reconnect it." />
      ) : (
        <>
          {lastError !== null && <Notice tone="danger" message={lastError} />}
          <Button title="Test connection" icon={PlugZap} variant="soft" busy={busy} onPress={() => attempt(test)} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ flush: { paddingHorizontal: 0, paddingVertical: 0 } });
