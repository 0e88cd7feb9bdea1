import { CHANNEL_NAMES, CHANNEL_TYPES } from '@live-chat-crm/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ChannelDisc } from '../../components/ChannelDisc';
import { OfflineBanner } from '../../components/OfflineBanner';
import type { ScreenProps } from '../../navigation/routes';
import { useChannels } from '../../store';
import { space } from '../../theme';
import { FormScroll, Header, ListRow, RowGroup, Screen, Tappable } from '../../ui';
import { ChannelFace, standingOf } from './ChannelFace';

export function ChannelListScreen({ navigation }: ScreenProps<'Channels'>): ReactElement {
  const channels = useChannels();
  return (
    <Screen>
      <Header title="Channels" />
      <OfflineBanner />
      <FormScroll>
        {channels.length > 0 && (
          <RowGroup title="Your channels">
            {channels.map((channel) => (
              <Tappable
                key={channel.id}
                label={`${channel.label}, ${standingOf(channel).title}`}
                accessibilityHint={channel.lastError ?? undefined}
                style={styles.row}
                onPress={() => navigation.navigate('ChannelEditor', { channelId: channel.id })}
              >
                <ChannelFace channel={channel} hint={CHANNEL_NAMES[channel.type]} />
              </Tappable>
            ))}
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

const styles = StyleSheet.create({ row: { paddingHorizontal: 14, paddingVertical: space.md } });
