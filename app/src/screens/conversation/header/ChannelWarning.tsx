import type { ReactElement } from 'react';
import { useChannel } from '../../../store';
import { Notice } from '../../../ui';

export function ChannelWarning({ channelId }: { channelId: string }): ReactElement | null {
  const channel = useChannel(channelId);
  if (channel?.status !== 'error') return null;
  const trouble = channel.disconnected ? 'is disconnected' : 'has a connection error';
  return <Notice strip tone="danger" message={`${channel.label} ${trouble}. Replies may not arrive.`} />;
}
