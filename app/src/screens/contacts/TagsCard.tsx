import { endpoints, matchesSearch, type Contact } from '@live-chat-crm/contract';
import Plus from 'lucide-react-native/icons/plus';
import TagGlyph from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { explain } from '../../api';
import { ChipRow } from '../../components/ChipRow';
import { TagChip } from '../../components/TagChip';
import { call, tagNamed, useTags } from '../../store';
import { Button, Card, Chip, TextField, toast } from '../../ui';
import { ColorChoice, ColorDot, leastUsedColor } from '../tags/TagColors';
import { useTagEntry } from './useTagEntry';

const SUGGESTIONS = 5;

export function TagsCard({ contact }: { contact: Contact }): ReactElement {
  const tags = useTags();
  const entry = useTagEntry(contact);
  const [chosenColor, setChosenColor] = useState<string>();
  const color = chosenColor ?? leastUsedColor(tags);

  const name = entry.text.trim();
  const exact = tagNamed(tags, name);
  const applied = tags.filter(({ id }) => contact.tagIds.includes(id));
  const suggestions = tags
    .filter((tag) => !applied.includes(tag) && matchesSearch(name, [tag.name]))
    .sort((a, b) => Number(b === exact) - Number(a === exact))
    .slice(0, SUGGESTIONS);

  function remove(tagId: string): void {
    call(endpoints.untagContact, { params: { id: contact.id, tagId } }).catch((error: unknown) =>
      toast.error(explain(error)),
    );
  }

  return (
    <Card title="Tags">
      {applied.length > 0 && (
        <ChipRow>
          {applied.map((tag) => (
            <TagChip key={tag.id} tag={tag} onRemove={() => remove(tag.id)} />
          ))}
        </ChipRow>
      )}
      <TextField
        label="Add a tag"
        hideLabel
        icon={TagGlyph}
        placeholder="Find or create a tag"
        value={entry.text}
        error={entry.problem}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="done"
        submitBehavior="submit"
        blurOnSubmit={false}
        onChangeText={(text) => {
          if (name === '') setChosenColor(undefined);
          entry.setText(text);
        }}
        onSubmitEditing={() => entry.add(name, color)}
      />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((tag) => (
            <Chip
              key={tag.id}
              title={tag.name}
              label={`Add tag ${tag.name}`}
              leading={<ColorDot color={tag.color} />}
              trailingIcon={Plus}
              onPress={() => entry.add(tag.name, tag.color)}
            />
          ))}
        </ChipRow>
      )}
      {name !== '' && !exact && (
        <>
          <ColorChoice value={color} onChange={setChosenColor} />
          <Button
            title={`Create “${name}”`}
            icon={Plus}
            variant="soft"
            busy={entry.busy}
            onPress={() => entry.add(name, color)}
          />
        </>
      )}
    </Card>
  );
}
