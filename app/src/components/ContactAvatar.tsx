import type { ChannelType } from '@live-chat-crm/contract';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radii, themedStyles } from '../theme';
import { Avatar } from '../ui';
import { ChannelDisc } from './ChannelDisc';

interface Props {
  name: string;
  channelType: ChannelType;
  size?: number;
}

/** A customer's initials, with the channel that they write on. */
export function ContactAvatar({ name, channelType, size = 48 }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={{ width: size, height: size }}>
      <Avatar name={name} size={size} />
      <View style={styles.ring}>
        <ChannelDisc type={channelType} size={Math.round(size * 0.42)} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ring: {
    position: 'absolute',
    end: -4,
    bottom: -4,
    padding: 2,
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
}));
