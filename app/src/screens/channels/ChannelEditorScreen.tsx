import { CHANNEL_NAMES, endpoints, type Channel, type ChannelType, type TransportInfo } from '@live-chat-crm/contract';
import Unplug from 'lucide-react-native/icons/unplug';
import type { ReactElement } from 'react';
import { explain } from '../../api';
import { MissingRecord } from '../../components/MissingRecord';
import { OfflineBanner } from '../../components/OfflineBanner';
import { useAttempt } from '../../hooks/useAttempt';
import type { ScreenProps } from '../../navigation/routes';
import { call, useChannel, useFetched } from '../../store';
import { Button, confirm, EmptyView, ErrorView, Header, Screen, SkeletonRows, toast } from '../../ui';
import { ChannelForm } from './ChannelForm';
import { ChannelLinkCard } from './ChannelLinkCard';
import { ChannelStatus } from './ChannelStatus';

const NO_TRANSPORT = <EmptyView icon={Unplug} message="This server has no way to connect this channel." />;

const readTransports = async (): Promise<TransportInfo[]> => (await call(endpoints.listTransports)).items;

async function disconnectIfConfirmed({ id, label }: Channel): Promise<void> {
  const agreed = await confirm({
    title: `Disconnect “${label}”?`,
    message: 'Messages stop going in and out, and its credentials are erased. Its conversations stay.',
    confirmTitle: 'Disconnect',
    destructive: true,
    icon: Unplug,
  });
  if (!agreed) return;
  await call(endpoints.disconnectChannel, { params: { id } });
  toast.success('Channel disconnected');
}

function EditChannel({ channel, transports }: { channel: Channel; transports: TransportInfo[] }): ReactElement {
  const { attempt } = useAttempt();
  const transport = transports.find(({ name }) => name === channel.transport);
  if (!transport) return NO_TRANSPORT;
  return (
    <ChannelForm
      type={channel.type}
      transports={[transport]}
      channel={channel}
      above={
        <>
          <ChannelStatus channel={channel} transport={transport} />
          {channel.links.map((link) => (
            <ChannelLinkCard key={link.label} link={link} />
          ))}
        </>
      }
      below={
        !channel.disconnected && (
          <Button
            title="Disconnect channel"
            icon={Unplug}
            variant="dangerOutline"
            onPress={() => attempt(() => disconnectIfConfirmed(channel))}
          />
        )
      }
    />
  );
}

function ConnectChannel({ type, transports }: { type: ChannelType; transports: TransportInfo[] }): ReactElement {
  const [first, ...others] = transports.filter(({ types }) => types.includes(type));
  return first ? <ChannelForm type={type} transports={[first, ...others]} /> : NO_TRANSPORT;
}

export function ChannelEditorScreen({ route }: ScreenProps<'ChannelEditor'>): ReactElement {
  const { channelId, type = 'webchat' } = route.params ?? {};
  const channel = useChannel(channelId);
  const { data: transports, error, reload } = useFetched(readTransports);

  let content = error === null ? <SkeletonRows count={3} /> : <ErrorView message={explain(error)} onRetry={reload} />;
  if (channelId && !channel) content = <MissingRecord kind="channel" />;
  if (transports && channel) content = <EditChannel channel={channel} transports={transports} />;
  if (transports && !channelId) content = <ConnectChannel type={type} transports={transports} />;

  return (
    <Screen>
      <Header
        title={channelId ? (channel ? CHANNEL_NAMES[channel.type] : 'Channel') : `Connect ${CHANNEL_NAMES[type]}`}
      />
      <OfflineBanner />
      {content}
    </Screen>
  );
}
