import type { Message, Note } from '@live-chat-crm/contract';
import type { LucideIcon } from 'lucide-react-native';
import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Info from 'lucide-react-native/icons/info';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { clockTime } from '../../../lib/time';
import { radii, space, themedStyles } from '../../../theme';
import { Icon, Text } from '../../../ui';

const GLYPHS: Partial<Record<Note['kind'], LucideIcon>> = {
  paused: Pause,
  resumed: Play,
  assigned: UserRound,
  closed: Check,
  reopened: RotateCcw,
  optedOut: BellOff,
  optedIn: BellRing,
};

export function SystemNote({ message: { note, text, createdAt } }: { message: Message }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.pill}>
      <Icon icon={(note && GLYPHS[note.kind]) ?? Info} size={13} color="faintText" />
      <Text variant="hint" weight="500" color="secondText" style={styles.text}>
        {/* The stored text gives the time in UTC. */}
        {note?.kind === 'paused' ? `Automation paused until ${clockTime(note.until)}` : text}
      </Text>
      {note?.kind !== 'paused' && (
        <Text variant="time" color="faintText">
          {clockTime(createdAt)}
        </Text>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignSelf: 'center',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radii.field,
    backgroundColor: colors.card,
  },
  text: { flexShrink: 1 },
}));
