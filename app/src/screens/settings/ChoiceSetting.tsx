import type { LucideIcon } from 'lucide-react-native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceRow, ListRow, Sheet } from '../../ui';

interface Props<Value extends string> {
  icon: LucideIcon;
  title: string;
  choices: readonly (readonly [value: Value, name: string])[];
  value: Value;
  onChange: (value: Value) => void;
}

/** A row that shows a setting's value, and opens a sheet of the others. */
export function ChoiceSetting<Value extends string>({
  icon,
  title,
  choices,
  value,
  onChange,
}: Props<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const [, shown] = choices.find(([choice]) => choice === value) ?? [value, value];

  function choose(choice: Value): void {
    setOpen(false);
    onChange(choice);
  }

  return (
    <>
      <ListRow icon={icon} title={title} value={shown} onPress={() => setOpen(true)} />
      <Sheet visible={open} title={title} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={title}>
          {choices.map(([choice, name]) => (
            <ChoiceRow
              key={choice}
              title={name}
              chosen={choice === value}
              style={styles.row}
              onPress={() => choose(choice)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0 } });
