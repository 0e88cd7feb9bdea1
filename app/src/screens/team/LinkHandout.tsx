import type { OneTimeLink } from '@live-chat-crm/contract';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import moment from 'moment';
import type { ReactElement } from 'react';
import { canShare, shareText } from '../../native/sharing';
import { radii, space, themedStyles } from '../../theme';
import { Button, Text, toast } from '../../ui';

async function copyLink(url: string): Promise<void> {
  if (await setStringAsync(url)) toast.success('Link copied');
  else toast.error("Couldn't copy. Select the link and copy it");
}

/** The server sends no mail, so the admin passes a one-time link on. */
export function LinkHandout({ link, email }: { link: OneTimeLink; email: string }): ReactElement {
  const styles = useStyles();
  return (
    <>
      <Text color="secondText">
        Send this link to {email} and nobody else. It works once, and expires {moment(link.expiresAt).fromNow()}.
      </Text>
      <Text variant="preview" selectable style={styles.link}>
        {link.url}
      </Text>
      <Button title="Copy link" icon={Copy} onPress={() => void copyLink(link.url)} />
      {canShare && <Button title="Share" icon={Share2} variant="secondary" onPress={() => shareText(link.url)} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  link: { padding: space.md, borderRadius: radii.field, backgroundColor: colors.inset },
}));
