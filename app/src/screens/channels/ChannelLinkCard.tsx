import type { ChannelLink } from '@live-chat-crm/contract';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { mediaUrl } from '../../store';
import { radii, space, themedStyles } from '../../theme';
import { Button, Card, Text } from '../../ui';
import { copyText, openLink } from '../conversation/feedback';

export function ChannelLinkCard({ link: { kind, label, value } }: { link: ChannelLink }): ReactElement {
  const styles = useStyles();
  const action =
    kind === 'tryPage'
      ? { title: 'Open', icon: ExternalLink, onPress: () => openLink(mediaUrl(value)) }
      : { title: 'Copy', icon: Copy, onPress: () => void copyText(value) };
  return (
    <Card title={label} action={<Button {...action} label={`${action.title}: ${label}`} variant="soft" size="small" />}>
      <Text variant="preview" selectable style={styles.value}>
        {value}
      </Text>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  value: { padding: space.md, borderRadius: radii.field, backgroundColor: colors.inset },
}));
