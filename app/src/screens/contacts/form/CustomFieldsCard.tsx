import { CONTACT_LIMITS, endpoints, matchesSearch, tagKey } from '@live-chat-crm/contract';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ChipRow } from '../../../components/ChipRow';
import { leadsTo } from '../../../components/returnKey';
import { call, useFetched } from '../../../store';
import { space } from '../../../theme';
import { Button, Card, Chip, FormField, IconButton, Text } from '../../../ui';
import { customRow, type ContactForm } from './contactForm';

const SUGGESTIONS = 5;
/** The narrowest screen, in units of its text size, that fits a name beside its value. */
const SIDE_BY_SIDE_FROM = 360;
/** The most letters that read well in half a row. */
const HALF_ROW = { name: 12, value: 30 };

const readFieldNames = async (): Promise<string[]> => (await call(endpoints.listFieldNames)).items;

export function CustomFieldsCard({ form }: { form: ContactForm }): ReactElement {
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'customFields' });
  const rows = useWatch({ control, name: 'customFields' });
  const { width, fontScale } = useWindowDimensions();
  const isWide = width / fontScale >= SIDE_BY_SIDE_FROM;
  const hasRoom = fields.length < CONTACT_LIMITS.customFields;

  const known = useFetched(readFieldNames).data ?? [];
  const unused = known.filter((name) => !rows.some((row) => tagKey(row.name) === tagKey(name)));
  // While a new row is being named, the suggestions complete its name.
  const last = rows.at(-1);
  const naming = last?.value === '' && !known.includes(last.name) ? last : undefined;
  const suggestions = unused.filter((name) => matchesSearch(naming?.name ?? '', [name])).slice(0, SUGGESTIONS);

  function add(name: string): void {
    append(customRow(name, ''), { focusName: `customFields.${fields.length}.${name ? 'value' : 'name'}` });
  }

  function takeSuggestion(name: string): void {
    if (!naming) return add(name);
    form.setValue(`customFields.${rows.length - 1}.name`, name, { shouldValidate: true });
    form.setFocus(`customFields.${rows.length - 1}.value`);
  }

  const addButton = hasRoom && (
    <Button title="Add field" icon={Plus} variant="soft" size="small" onPress={() => add('')} />
  );
  return (
    <Card title="Custom fields" action={addButton}>
      {fields.length === 0 && <Text color="faintText">Anything else worth keeping, such as a plan or a budget.</Text>}
      {fields.map(({ rowId, name, value }, index) => {
        // `fields` does not follow typing, so a row keeps its shape meanwhile.
        const sideBySide = isWide && name.length <= HALF_ROW.name && value.length <= HALF_ROW.value;
        const title = rows[index]?.name.trim() || `field ${index + 1}`;
        return (
          <View key={rowId} style={styles.row}>
            <View style={[styles.inputs, sideBySide && styles.sideBySide]}>
              <FormField
                control={control}
                name={`customFields.${index}.name`}
                label={`Name of field ${index + 1}`}
                placeholder="Field"
                hideLabel
                {...leadsTo(form, `customFields.${index}.value`)}
                style={sideBySide && styles.name}
              />
              <FormField
                control={control}
                name={`customFields.${index}.value`}
                label={`Value of ${title}`}
                placeholder="Value"
                hideLabel
                multiline
                compact
                style={sideBySide && styles.value}
              />
            </View>
            <IconButton icon={X} label={`Remove ${title}`} onPress={() => remove(index)} />
          </View>
        );
      })}
      {hasRoom && suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((name) => (
            <Chip
              key={name}
              title={name}
              label={`Add field ${name}`}
              icon={Plus}
              onPress={() => takeSuggestion(name)}
            />
          ))}
        </ChipRow>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', marginEnd: -space.md },
  inputs: { flex: 1, gap: space.xs },
  sideBySide: { flexDirection: 'row' },
  name: { flex: 4 },
  value: { flex: 5 },
});
