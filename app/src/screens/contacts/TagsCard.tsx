import { matchesSearch, type Contact } from '@live-chat-crm/contract';
import Plus from 'lucide-react-native/icons/plus';
import TagGlyph from 'lucide-react-native/icons/tag';
import { useState, type ReactElement } from 'react';
import { ChipRow } from '../../components/ChipRow';
import { ShowMore } from '../../components/ShowMore';
import { TagChip } from '../../components/TagChip';
import { useFirstFew } from '../../hooks/useFirstFew';
import { tagNamed, useTags } from '../../store';
import { Button, Card, Chip, TextField } from '../../ui';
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
  const isNew = name !== '' && !exact;
  const suggestions = useFirstFew(
    tags
      .filter((tag) => !applied.includes(tag) && matchesSearch(name, [tag.name]))
      .sort((a, b) => Number(b === exact) - Number(a === exact)),
    SUGGESTIONS,
  );

  return (
    <Card title="Tags">
      {applied.length > 0 && (
        <ChipRow>
          {applied.map((tag) => (
            <TagChip key={tag.id} tag={tag} disabled={entry.isPending(tag.name)} onRemove={() => entry.remove(tag)} />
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
        onSubmitEditing={() => entry.addTyped(color)}
      />
      {(isNew || suggestions.shown.length > 0) && (
        <ChipRow>
          {suggestions.shown.map((tag) => (
            <Chip
              key={tag.id}
              title={tag.name}
              label={`Add tag ${tag.name}`}
              leading={<ColorDot color={tag.color} />}
              trailingIcon={Plus}
              deliberate
              disabled={entry.isPending(tag.name)}
              onPress={() => entry.add(tag)}
            />
          ))}
          <ShowMore list={suggestions} noun="tag" />
          {isNew && (
            <Button
              title={`Create “${name}”`}
              icon={Plus}
              variant="soft"
              size="small"
              busy={entry.isPending(name)}
              onPress={() => entry.addTyped(color)}
            />
          )}
        </ChipRow>
      )}
      {isNew && <ColorChoice value={color} onChange={setChosenColor} />}
    </Card>
  );
}
