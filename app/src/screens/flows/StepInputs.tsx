import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { ChipRow } from '../../components/ChipRow';
import { ShowMore } from '../../components/ShowMore';
import { useFirstFew } from '../../hooks/useFirstFew';
import { useTags } from '../../store';
import { Chip, ErrorText, FormField, SegmentedTabs, Text, type Segment } from '../../ui';
import { ColorDot } from '../tags/TagColors';
import type { FlowControl } from './flowForm';
import type { WaitUnit } from './waitUnits';

interface Props {
  control: FlowControl;
  index: number;
}

const TAGS_AT_FIRST = 8;

const UNITS: Segment<WaitUnit>[] = [
  { value: 'second', title: 'Secs' },
  { value: 'minute', title: 'Mins' },
  { value: 'hour', title: 'Hours' },
  { value: 'day', title: 'Days' },
];

function SendInput({ control, index }: Props): ReactElement {
  return (
    <FormField
      control={control}
      name={`steps.${index}.text`}
      label={`Message of step ${index + 1}`}
      hideLabel
      multiline
      placeholder="Hi {{name|there}}, …"
    />
  );
}

function WaitInput({ control, index }: Props): ReactElement {
  const { field } = useController({ control, name: `steps.${index}.unit` });
  return (
    <>
      <FormField
        control={control}
        name={`steps.${index}.amount`}
        label={`Length of step ${index + 1}`}
        hideLabel
        inputMode="decimal"
      />
      <SegmentedTabs
        role="radio"
        label={`Unit of step ${index + 1}`}
        segments={UNITS}
        value={field.value}
        onChange={field.onChange}
      />
    </>
  );
}

function TagInput({ control, index }: Props): ReactElement {
  const tags = useTags();
  const { field, fieldState } = useController({ control, name: `steps.${index}.tagId` });
  // The step's own tag leads, so it is in sight. A new choice stays where it was tapped.
  const [savedId] = useState(field.value);
  const choices = useFirstFew(
    [...tags].sort((a, b) => Number(b.id === savedId) - Number(a.id === savedId)),
    TAGS_AT_FIRST,
  );
  const wasDeleted = field.value !== '' && !tags.some(({ id }) => id === field.value);
  return (
    <>
      {tags.length === 0 ? (
        <Text color="faintText">There are no tags yet. Create one in Settings, under Tags.</Text>
      ) : (
        <ChipRow role="radiogroup" aria-label={`Tag of step ${index + 1}`}>
          {choices.shown.map(({ id, name, color }) => (
            <Chip
              key={id}
              role="radio"
              title={name}
              leading={<ColorDot color={color} />}
              selected={id === field.value}
              onPress={() => field.onChange(id)}
            />
          ))}
          <ShowMore list={choices} noun="tag" />
        </ChipRow>
      )}
      {wasDeleted && <Text color="warningText">Its tag was deleted, so this step is skipped.</Text>}
      <ErrorText>{fieldState.error?.message}</ErrorText>
    </>
  );
}

export const STEP_INPUTS = { send: SendInput, wait: WaitInput, tag: TagInput };
