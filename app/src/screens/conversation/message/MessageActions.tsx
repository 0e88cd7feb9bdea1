import type { Message } from '@live-chat-crm/contract';
import Copy from 'lucide-react-native/icons/copy';
import Languages from 'lucide-react-native/icons/languages';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { copyText } from '../../../components/feedback';
import { writingStyleOf } from '../../../lib/writing';
import { radii, space, themedStyles } from '../../../theme';
import { ListRow, Text } from '../../../ui';
import { useMessageTranslation } from '../translation/useMessageTranslation';

export function MessageActions({ message, onDone }: { message: Message; onDone: () => void }): ReactElement {
  const styles = useStyles();
  const { translation } = useMessageTranslation(message);

  function copy(text: string): void {
    onDone();
    void copyText(text);
  }

  return (
    <View>
      <View style={styles.quote}>
        <Text color="secondText" numberOfLines={3} style={writingStyleOf(message.text)}>
          {message.text}
        </Text>
      </View>
      <ListRow title="Copy text" icon={Copy} trailing={null} onPress={() => copy(message.text)} style={styles.row} />
      {translation && !translation.alreadyInLanguage && (
        <ListRow
          title="Copy translation"
          icon={Languages}
          trailing={null}
          onPress={() => copy(translation.text)}
          style={styles.row}
        />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  quote: { marginBottom: space.sm, padding: space.md, borderRadius: radii.field, backgroundColor: colors.inset },
  row: { paddingHorizontal: 0, paddingVertical: space.sm },
}));
