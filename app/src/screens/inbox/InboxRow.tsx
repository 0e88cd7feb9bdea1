import type { Conversation } from '@live-chat-crm/contract';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useSynced } from '../../store';
import { themedStyles } from '../../theme';
import { Tappable } from '../../ui';
import { statusAction, takeAction } from './rowActions';
import { RowFace } from './RowFace';
import { SwipeRow } from './SwipeRow';
import { describeRow, useRowFacts } from './useRowFacts';

export const InboxRow = memo(function InboxRow({ conversation }: { conversation: Conversation }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const facts = useRowFacts(conversation);
  const myId = useSynced((state) => state.me.id);
  const take = takeAction(conversation, myId);
  const toggleStatus = statusAction(conversation);
  const actions = take ? [take, toggleStatus] : [toggleStatus];
  const open = (): void => navigation.navigate('Conversation', { conversationId: conversation.id });

  return (
    <SwipeRow testID={`swipe-${conversation.id}`} rightward={take} leftward={toggleStatus}>
      {(swiping) => (
        <View style={styles.opaque}>
          <Tappable
            testID="inbox-row"
            label={describeRow(conversation, facts)}
            onPress={swiping ? undefined : open}
            accessibilityActions={actions.map(({ title }) => ({ name: title, label: title }))}
            onAccessibilityAction={({ nativeEvent }) =>
              actions.find(({ title }) => title === nativeEvent.actionName)?.run()
            }
          >
            <RowFace conversation={conversation} {...facts} />
          </Tappable>
        </View>
      )}
    </SwipeRow>
  );
});

const useStyles = themedStyles((colors) => ({
  opaque: { borderBottomWidth: 1, borderColor: colors.divider, backgroundColor: colors.card },
}));
