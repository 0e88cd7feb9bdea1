import { CHANNEL_NAMES, CHANNEL_TYPES } from '@live-chat-crm/contract';
import type { ReactElement } from 'react';
import { ChannelDisc } from '../../components/ChannelDisc';
import { OfflineBanner } from '../../components/OfflineBanner';
import type { ScreenProps } from '../../navigation/routes';
import { useChannels } from '../../store';
import { Badge, FormScroll, Header, ListRow, RowGroup, Screen } from '../../ui';
import { standingOf } from './ChannelStatus';

export function ChannelListScreen({ navigation }: ScreenProps<'Channels'>): ReactElement {
  const channels = useChannels();
  return (
    <Screen>
      <Header title="Channels" />
      <OfflineBanner />
      <FormScroll>
        {channels.length > 0 && (
          <RowGroup title="Your channels">
            {channels.map((channel) => {
              const { id, type, label, disconnected, lastError } = channel;
              const standing = standingOf(channel);
              const kind = label === CHANNEL_NAMES[type] ? undefined : CHANNEL_NAMES[type];
              return (
                <ListRow
                  key={id}
                  title={label}
                  label={`${label}, ${standing.title}`}
                  hint={(disconnected ? null : lastError) ?? kind}
                  leading={<ChannelDisc type={type} size={40} />}
                  trailing={<Badge {...standing} />}
                  onPress={() => navigation.navigate('ChannelEditor', { channelId: id })}
                />
              );
            })}
          </RowGroup>
        )}
        <RowGroup title="Connect a channel">
          {CHANNEL_TYPES.map((type) => (
            <ListRow
              key={type}
              title={CHANNEL_NAMES[type]}
              label={`Connect ${CHANNEL_NAMES[type]}`}
              leading={<ChannelDisc type={type} size={32} />}
              onPress={() => navigation.navigate('ChannelEditor', { type })}
            />
          ))}
        </RowGroup>
      </FormScroll>
    </Screen>
  );
}
