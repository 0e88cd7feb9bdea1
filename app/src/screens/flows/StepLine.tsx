import type { FlowStep, Tag } from '@live-chat-crm/contract';
import Clock from 'lucide-react-native/icons/clock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import TagGlyph from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { counted } from '../../lib/counted';
import { useTags } from '../../store';
import { space } from '../../theme';
import { Icon, Text } from '../../ui';
import { splitWait } from './waitUnits';

const STEP_GLYPHS = { send: MessageCircle, wait: Clock, tag: TagGlyph };

/** Splitting on it leaves the field names at the odd places. */
const PLACEHOLDER = /\{\{([^{}|]+)(?:\|[^{}]*)?\}\}/;

export function stepText(step: FlowStep, tags: Tag[]): string {
  if (step.type === 'send') return `“${step.text}”`;
  if (step.type === 'wait') {
    const { amount, unit } = splitWait(step.seconds);
    return `Wait ${counted(amount, unit)}`;
  }
  const tag = tags.find(({ id }) => id === step.tagId);
  return tag ? `Add the tag ${tag.name}` : 'Skipped: its tag was deleted';
}

export function StepLine({ step, lines = 1 }: { step: FlowStep; lines?: number }): ReactElement {
  const tags = useTags();
  return (
    <View style={styles.line}>
      <View style={styles.glyph}>
        <Icon icon={STEP_GLYPHS[step.type]} size={14} color="faintText" />
      </View>
      <Text variant="preview" color="secondText" numberOfLines={lines} style={styles.text}>
        {stepText(step, tags)
          .split(PLACEHOLDER)
          .map((part, index) =>
            index % 2 === 0 ? (
              part
            ) : (
              <Text key={index} variant="preview" weight="600" color="accentText">
                [{part.trim()}]
              </Text>
            ),
          )}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', gap: space.sm },
  glyph: { paddingTop: 2 },
  text: { flex: 1, minWidth: 0 },
});
