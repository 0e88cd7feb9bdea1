import { CHANNEL_NAMES, CHANNEL_TYPES, type ChannelType } from '@live-chat-crm/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChannelDisc } from '../../components/ChannelDisc';
import { space } from '../../theme';
import { Button, Chip, Sheet } from '../../ui';

interface Props {
  chosen: ChannelType[];
  onChange: (chosen: ChannelType[]) => void;
}

function summarize([first, ...others]: ChannelType[]): string {
  if (!first) return 'All channels';
  return others.length === 0 ? CHANNEL_NAMES[first] : `${others.length + 1} channels`;
}

/** The channel filter's chip, and the sheet that it opens. */
export function ChannelChoice({ chosen, onChange }: Props): ReactElement {
  const [choosing, setChoosing] = useState(false);
  const close = (): void => setChoosing(false);
  const toggle = (type: ChannelType): void =>
    onChange(CHANNEL_TYPES.filter((one) => chosen.includes(one) !== (one === type)));

  const discs = chosen.length > 0 && (
    <View style={styles.discs}>
      {chosen.slice(0, 3).map((type) => (
        <View key={type} style={styles.overlapped}>
          <ChannelDisc type={type} size={18} />
        </View>
      ))}
    </View>
  );
  const buttons = (
    <View style={styles.buttons}>
      <Button
        title="Clear"
        variant="secondary"
        disabled={chosen.length === 0}
        onPress={() => onChange([])}
        style={styles.button}
      />
      <Button title="Done" onPress={close} style={styles.button} />
    </View>
  );

  return (
    <>
      <Chip
        title={summarize(chosen)}
        label={`Channel filter: ${summarize(chosen)}`}
        leading={discs}
        trailingIcon={ChevronDown}
        onPress={() => setChoosing(true)}
      />
      <Sheet visible={choosing} title="Filter by channel" onClose={close} footer={buttons}>
        <View style={styles.choices}>
          {CHANNEL_TYPES.map((type) => (
            <Chip
              key={type}
              title={CHANNEL_NAMES[type]}
              leading={<ChannelDisc type={type} />}
              selected={chosen.includes(type)}
              onPress={() => toggle(type)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  discs: { flexDirection: 'row' },
  overlapped: { marginStart: -space.xxs },
  choices: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  buttons: { flexDirection: 'row', gap: space.sm },
  button: { flex: 1 },
});
