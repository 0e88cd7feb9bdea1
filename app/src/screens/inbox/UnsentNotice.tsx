import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { askToDiscard } from '../../components/askToDiscard';
import { copyText } from '../../components/feedback';
import { retryMessage, useSynced, type OutboxEntry } from '../../store';
import { space } from '../../theme';
import { Button, Card, Notice, Sheet, Text } from '../../ui';

function UnsentCard({ entry }: { entry: OutboxEntry }): ReactElement {
  const copy = (): void => void copyText(entry.text);
  return (
    <Card>
      <View style={styles.texts}>
        <Text variant="rowTitle">
          {entry.kind === 'note' ? `Note on ${entry.contactName}` : `To ${entry.contactName}`}
        </Text>
        <Text numberOfLines={6}>{[entry.image && 'Photo', entry.text].filter(Boolean).join(': ')}</Text>
        <Text variant="preview" weight="600" color="dangerText">
          {entry.failure}
        </Text>
      </View>
      <View style={styles.buttons}>
        <Button title="Retry" size="small" onPress={() => void retryMessage(entry)} />
        {entry.text !== '' && <Button title="Copy text" size="small" variant="secondary" onPress={copy} />}
        <Button title="Discard" size="small" variant="secondary" onPress={() => void askToDiscard(entry.id)} />
      </View>
    </Card>
  );
}

/** Lists refused messages here, since their conversation may have left the user's sight. */
export function UnsentNotice(): ReactElement {
  const failed = useSynced((state) => state.outbox.filter((entry) => entry.failure));
  const [reviewing, setReviewing] = useState(false);
  if (reviewing && failed.length === 0) setReviewing(false);
  const message = failed.length === 1 ? "1 message wasn't sent" : `${failed.length} messages weren't sent`;

  return (
    <>
      {failed.length > 0 && (
        <Notice strip tone="danger" message={message} action={{ title: 'Review', onPress: () => setReviewing(true) }} />
      )}
      <Sheet visible={reviewing} title="Not sent" onClose={() => setReviewing(false)}>
        {failed.map((entry) => (
          <UnsentCard key={entry.id} entry={entry} />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  texts: { gap: space.xxs },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
