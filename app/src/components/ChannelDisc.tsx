import type { ChannelType } from '@live-chat-crm/contract';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Globe from 'lucide-react-native/icons/globe';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import Send from 'lucide-react-native/icons/send';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { channelColors, radii } from '../theme';
import { Icon } from '../ui';

const CHANNEL_GLYPHS: Record<ChannelType, LucideIcon> = {
  whatsapp: Phone,
  instagram: Camera,
  messenger: Zap,
  telegram: Send,
  webchat: Globe,
  sms: MessageSquareText,
};

/** A channel's glyph on its colour. Put the channel's name beside it: the disc is decoration. */
export function ChannelDisc({ type, size = 22 }: { type: ChannelType; size?: number }): ReactElement {
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: channelColors[type] }]}>
      <Icon icon={CHANNEL_GLYPHS[type]} size={Math.round(size * 0.56)} color="onFill" />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
