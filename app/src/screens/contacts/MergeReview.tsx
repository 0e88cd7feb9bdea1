import { endpoints, type Contact } from '@live-chat-crm/contract';
import Merge from 'lucide-react-native/icons/merge';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { explain } from '../../api';
import { ChipRow } from '../../components/ChipRow';
import { SaveBar } from '../../components/SaveBar';
import { TagChip } from '../../components/TagChip';
import { useAttempt } from '../../hooks/useAttempt';
import { counted } from '../../lib/counted';
import { call, useFetched, useTagsById } from '../../store';
import { space } from '../../theme';
import { Badge, Card, confirm, ErrorView, FormScroll, Notice, SkeletonRows, Text, toast } from '../../ui';
import { fieldLabel, storedFields } from './form/contactEdits';

interface Props {
  target: Contact;
  source: Contact;
  onCancel: () => void;
  onMerged: () => void;
}

/** Shows what a merge would give, and does it. */
export function MergeReview({ target, source, onCancel, onMerged }: Props): ReactElement {
  const { id } = target;
  const sourceId = source.id;
  const { attempt, busy } = useAttempt();
  const { data, error, reload } = useFetched(
    useCallback(() => call(endpoints.previewMerge, { params: { id }, query: { sourceId } }), [id, sourceId]),
  );
  const tags = useTagsById(data?.contact.tagIds ?? []);
  if (!data)
    return error === null ? <SkeletonRows count={3} /> : <ErrorView message={explain(error)} onRetry={reload} />;

  async function merge(): Promise<void> {
    const message = "This can't be undone.";
    if (!(await confirm({ title: 'Merge these contacts?', message, confirmTitle: 'Merge', icon: Merge }))) return;
    await call(endpoints.mergeContacts, { params: { id }, body: { sourceId } });
    toast.success('Contacts merged');
    onMerged();
  }

  const before = storedFields(target);
  const fields = [...storedFields(data.contact)].filter(([, value]) => value !== '');
  return (
    <>
      <FormScroll>
        <Notice tone="accent" message={`“${source.name}” becomes part of “${target.name}”. Nothing is lost.`} />
        <Card title="After the merge">
          <Text color="secondText">
            {counted(data.conversationCount, 'conversation')} and {counted(data.subscriptionCount, 'Smart Flow')}
          </Text>
          {tags.length > 0 && (
            <ChipRow style={styles.tags}>
              {tags.map((tag) => (
                <TagChip key={tag.id} tag={tag} />
              ))}
            </ChipRow>
          )}
          {fields.map(([key, value]) => (
            <View key={key} style={styles.field}>
              <View style={styles.texts}>
                <Text variant="label" color="faintText">
                  {fieldLabel(key)}
                </Text>
                <Text>{value}</Text>
              </View>
              {value !== before.get(key) && <Badge tone="success" title={before.get(key) ? 'Extended' : 'Added'} />}
            </View>
          ))}
        </Card>
      </FormScroll>
      <SaveBar saveTitle="Merge" submit={() => attempt(merge)} busy={busy} problem={undefined} onCancel={onCancel} />
    </>
  );
}

const styles = StyleSheet.create({
  field: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  texts: { flex: 1, gap: 2 },
  tags: { rowGap: space.xs, marginVertical: 0 },
});
