import { CONTACT_CHANGED_NOTICE } from '@live-chat-crm/contract';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { space, themedStyles } from '../../../theme';
import { Button, Notice, Text } from '../../../ui';
import { fieldLabel } from './contactEdits';
import type { Conflict } from './useContactEditor';

function advice({ changes, stoppedSave }: Conflict): string {
  if (stoppedSave) return 'Not saved yet. Save again to keep what you typed.';
  return changes.some(({ contested }) => contested)
    ? 'You both changed the same field. The form still has what you typed.'
    : 'The form has their changes and yours.';
}

/** Pinned under the header, so that it is in sight wherever the form has been scrolled to. */
export function ConflictNotice(conflict: Conflict): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.panel}>
      <Notice strip icon={UsersRound} message={CONTACT_CHANGED_NOTICE} onDismiss={conflict.dismiss} />
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" contentContainerStyle={styles.changes}>
        <Text variant="preview" color="warningText" weight={conflict.stoppedSave ? '800' : '400'} aria-live="polite">
          {advice(conflict)}
        </Text>
        {conflict.changes.map(({ key, value, contested }) => (
          <View key={key} style={styles.change}>
            <Text variant="preview" selectable style={styles.value}>
              <Text variant="preview" weight="700">
                {fieldLabel(key)}:
              </Text>{' '}
              {value || (value === undefined ? '(removed)' : '(cleared)')}
            </Text>
            {contested && (
              <Button
                title="Use theirs"
                label={`Use their ${fieldLabel(key)}`}
                variant="secondary"
                size="small"
                onPress={() => conflict.takeTheirs(key)}
              />
            )}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  panel: { maxHeight: '30%', backgroundColor: colors.warningSoft },
  changes: { gap: space.xxs, paddingStart: 36, paddingEnd: space.md, paddingBottom: space.md },
  change: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  value: { flex: 1, minWidth: 0 },
}));
