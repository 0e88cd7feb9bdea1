import { FLOW_LIMITS } from '@live-chat-crm/contract';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useFieldArray, type UseFormGetValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../components/ChipRow';
import { space } from '../../theme';
import { Button, Card, confirm, IconButton, Text } from '../../ui';
import { blankStep, type FlowControl, type FlowValues } from './flowForm';
import { STEP_INPUTS } from './StepInputs';

const STEP_TITLES = { send: 'Send', wait: 'Wait', tag: 'Tag' } as const;
const STEP_TYPES = ['send', 'wait', 'tag'] as const;
const PLACEHOLDER_HELP =
  'In a message, {{name}}, {{company}} or a custom field such as {{Plan}} becomes the contact’s own. ' +
  'Text after a bar stands in when they have none: {{name|there}}.';

interface Props {
  control: FlowControl;
  getValues: UseFormGetValues<FlowValues>;
}

export function StepsEditor({ control, getValues }: Props): ReactElement {
  const { fields, append, remove, move } = useFieldArray({ control, name: 'steps' });

  async function askToRemove(index: number): Promise<void> {
    const question = {
      title: `Remove step ${index + 1}?`,
      message: 'Its message goes with it.',
      confirmTitle: 'Remove',
    };
    const hasText = getValues(`steps.${index}.text`).trim() !== '';
    if (!hasText || (await confirm({ ...question, destructive: true, icon: Trash2 }))) remove(index);
  }

  return (
    <>
      {fields.map(({ id, type }, index) => {
        const Input = STEP_INPUTS[type];
        const step = `step ${index + 1}`;
        const actions = (
          <View style={styles.actions}>
            <IconButton
              icon={ArrowUp}
              label={`Move ${step} up`}
              disabled={index === 0}
              onPress={() => move(index, index - 1)}
            />
            <IconButton
              icon={ArrowDown}
              label={`Move ${step} down`}
              disabled={index === fields.length - 1}
              onPress={() => move(index, index + 1)}
            />
            <IconButton icon={Trash2} label={`Remove ${step}`} deliberate onPress={() => void askToRemove(index)} />
          </View>
        );
        return (
          <Card key={id} title={`${index + 1}. ${STEP_TITLES[type]}`} action={actions}>
            <Input control={control} index={index} />
          </Card>
        );
      })}
      <Card title="Add a step">
        <ChipRow>
          {STEP_TYPES.map((type) => (
            <Button
              key={type}
              title={STEP_TITLES[type]}
              label={`Add a ${type} step`}
              icon={Plus}
              variant="soft"
              size="small"
              disabled={fields.length >= FLOW_LIMITS.steps}
              onPress={() => append(blankStep(type))}
            />
          ))}
        </ChipRow>
        <Text variant="preview" color="faintText">
          {PLACEHOLDER_HELP}
        </Text>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({ actions: { flexDirection: 'row', marginEnd: -space.md } });
