import type { SmartFlow } from '@live-chat-crm/contract';
import Workflow from 'lucide-react-native/icons/workflow';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { BadgedTitle } from '../../components/BadgedTitle';
import { counted } from '../../lib/counted';
import { useTags } from '../../store';
import { radii, space, themedStyles } from '../../theme';
import { IconDisc, Tappable, Text } from '../../ui';
import { StepLine, stepText } from './StepLine';

const PREVIEW_STEPS = 4;

interface Props {
  flow: SmartFlow;
  label: string;
  badge?: ReactNode;
  disabled?: boolean;
  onPress: () => void;
}

/** A flow with its description and first steps. */
export function FlowCard({ flow, label, badge, disabled, onPress }: Props): ReactElement {
  const styles = useStyles();
  const tags = useTags();
  const preview = flow.steps.slice(0, PREVIEW_STEPS);
  const rest = flow.steps.length - preview.length;
  const hint = [flow.description, ...preview.map((step) => stepText(step, tags))].filter(Boolean).join('. ');
  return (
    <Tappable
      label={label}
      accessibilityHint={hint}
      deliberate
      disabled={disabled}
      onPress={onPress}
      style={styles.card}
    >
      <View style={styles.top}>
        <IconDisc icon={Workflow} tone={flow.active ? 'accent' : 'neutral'} />
        <View style={styles.texts}>
          <BadgedTitle title={flow.name} badge={badge} />
          <Text variant="hint" color="faintText">
            {flow.description || counted(flow.steps.length, 'step')}
          </Text>
        </View>
      </View>
      {preview.length > 0 && (
        <View style={styles.steps}>
          {preview.map((step, index) => (
            <StepLine key={step.id ?? index} step={step} />
          ))}
          {rest > 0 && (
            <Text variant="hint" color="faintText">
              and {counted(rest, 'more step')}
            </Text>
          )}
        </View>
      )}
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    gap: space.md,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.cardBorder,
    borderRadius: radii.tile,
    backgroundColor: colors.card,
  },
  top: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  texts: { flex: 1, gap: 2 },
  steps: { gap: space.xs, padding: space.md, borderRadius: radii.field, backgroundColor: colors.page },
}));
