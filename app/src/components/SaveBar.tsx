import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Submission } from '../hooks/useSubmit';
import { space } from '../theme';
import { BottomBar, Button, Notice } from '../ui';

interface Props extends Submission {
  saveTitle?: string;
  onCancel: () => void;
}

/** Cancel and Save under a long form. A failure shows here, where it cannot be scrolled out of sight. */
export function SaveBar({ submit, busy, problem, saveTitle = 'Save', onCancel }: Props): ReactElement {
  return (
    <BottomBar>
      <View style={styles.column}>
        {problem ? <Notice tone="danger" message={problem} /> : null}
        <View style={styles.buttons}>
          <Button title="Cancel" variant="secondary" disabled={busy} style={styles.half} onPress={onCancel} />
          <Button title={saveTitle} busy={busy} style={styles.half} onPress={submit} />
        </View>
      </View>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, gap: space.md },
  buttons: { flexDirection: 'row', gap: space.md },
  half: { flex: 1 },
});
