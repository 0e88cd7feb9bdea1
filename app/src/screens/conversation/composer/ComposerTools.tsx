import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Lock from 'lucide-react-native/icons/lock';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../theme';
import { IconButton } from '../../../ui';
import { Pill } from '../Pill';
import { AttachButton } from './AttachButton';
import type { Composition } from './useComposition';
import type { Rewrites } from './useRewrites';

interface Props {
  composition: Composition;
  rewrites: Rewrites;
  blocked: boolean;
  onSend: () => void;
  onStartNote: () => void;
}

export function ComposerTools({ composition, rewrites, blocked, onSend, onStartNote }: Props): ReactElement {
  const { isNote, setIsNote, setImage, isReady } = composition;
  const drafting = rewrites.task === 'drafting';

  function toggleNote(): void {
    setIsNote(!isNote);
    if (!isNote) onStartNote();
  }

  return (
    <View style={styles.bar}>
      <View style={styles.tools}>
        <AttachButton disabled={blocked || isNote} onPick={setImage} />
        <Pill
          title={drafting ? 'Drafting…' : 'AI reply'}
          label={drafting ? 'Stop drafting' : 'AI reply'}
          icon={Sparkles}
          tone={isNote ? 'warning' : 'accent'}
          busy={drafting}
          disabled={isNote}
          onPress={drafting ? rewrites.cancel : rewrites.draftWithAi}
        />
        <Pill
          role="switch"
          title="Note"
          label="Note"
          icon={Lock}
          tone={isNote ? 'warning' : 'neutral'}
          solid={isNote}
          aria-checked={isNote}
          onPress={toggleNote}
        />
      </View>
      <IconButton
        icon={ArrowUp}
        label={isNote ? 'Add note' : 'Send'}
        size={40}
        fill={isNote ? 'warningText' : 'accent'}
        color={isNote ? 'card' : 'onFill'}
        disabled={blocked || !isReady}
        onPress={onSend}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'flex-end', paddingStart: 2, paddingEnd: space.xs, paddingBottom: space.xs },
  tools: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs },
});
