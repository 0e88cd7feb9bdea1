import type { Conversation } from '@live-chat-crm/contract';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { space, TAP_SIZE, themedStyles } from '../../../theme';
import { Pill } from '../Pill';
import { useTranslator } from '../translation/TranslatorProvider';
import { useIsNarrow } from '../useIsNarrow';
import { AutomationChip } from './AutomationChip';

export function ControlStrip({ conversation }: { conversation: Conversation }): ReactElement {
  const styles = useStyles();
  const translator = useTranslator();
  const wholeThread = useStore(translator.store, (state) => state.wholeThread);
  return (
    <View style={styles.strip}>
      <AutomationChip conversation={conversation} />
      <Pill
        role="switch"
        label="Translate all"
        title={useIsNarrow() ? undefined : 'Translate all'}
        icon={Languages}
        aria-checked={wholeThread}
        solid={wholeThread}
        tone={wholeThread ? 'accent' : 'neutral'}
        onPress={() => translator.setWholeThread(!wholeThread)}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
    minHeight: TAP_SIZE,
    paddingHorizontal: space.sm,
    borderBottomWidth: 1,
    borderColor: colors.cardBorder,
    backgroundColor: colors.card,
  },
}));
