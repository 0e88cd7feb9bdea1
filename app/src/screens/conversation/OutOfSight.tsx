import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { copyText } from '../../components/feedback';
import { useDraft } from '../../store';
import { space } from '../../theme';
import { EmptyView, Notice } from '../../ui';

/** Takes the place of a conversation that went to a teammate, perhaps in the middle of a reply. */
export function OutOfSight({ conversationId }: { conversationId: string }): ReactElement {
  const navigation = useNavigation();
  const draft = useDraft(conversationId);
  return (
    <>
      {draft.trim() !== '' && (
        <Notice
          tone="accent"
          message="Your draft was not sent."
          action={{ title: 'Copy draft', onPress: () => void copyText(draft) }}
          style={styles.draft}
        />
      )}
      <EmptyView
        icon={EyeOff}
        title="This conversation isn't available"
        message="It is assigned to a teammate now, or it no longer exists."
        action={{ title: 'Go back', onPress: () => navigation.goBack() }}
      />
    </>
  );
}

const styles = StyleSheet.create({ draft: { margin: space.md } });
