import { endpoints, type Channel, type TransportInfo } from '@live-chat-crm/contract';
import PlugZap from 'lucide-react-native/icons/plug-zap';
import type { ReactElement } from 'react';
import { useAttempt } from '../../hooks/useAttempt';
import { call } from '../../store';
import { Button, Card, Notice, toast } from '../../ui';
import { ChannelFace } from './ChannelFace';

/** The server stores a channel whose check fails, so an accepted request is not yet good news. */
export function announceStatus({ lastError }: Channel, success: string): void {
  if (lastError === null) toast.success(success);
  else toast.error(lastError);
}

export function ChannelStatus({ channel, transport }: { channel: Channel; transport: TransportInfo }): ReactElement {
  const { id, disconnected } = channel;
  const { attempt, busy } = useAttempt();
  const test = async (): Promise<void> =>
    announceStatus(await call(endpoints.testChannel, { params: { id } }), 'The check passed');

  return (
    <Card>
      <ChannelFace channel={channel} hint={transport.label} />
      {disconnected ? (
        <Notice tone="neutral" message="Its history is kept. Enter its settings again to reconnect it." />
      ) : (
        <Button title="Test connection" icon={PlugZap} variant="soft" busy={busy} onPress={() => attempt(test)} />
      )}
    </Card>
  );
}
