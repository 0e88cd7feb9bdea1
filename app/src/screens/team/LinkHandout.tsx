import type { OneTimeLink } from '@live-chat-crm/contract';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import moment from 'moment';
import type { ReactElement } from 'react';
import { copyText } from '../../components/feedback';
import { QuotedValue } from '../../components/QuotedValue';
import { canShare, shareText } from '../../native/sharing';
import { Button, Text } from '../../ui';

/** The server sends no mail, so the admin passes a one-time link on. */
export function LinkHandout({ link, email }: { link: OneTimeLink; email: string }): ReactElement {
  return (
    <>
      <Text color="secondText">
        Send this link to {email} and nobody else. It works once, and expires {moment(link.expiresAt).fromNow()}.
      </Text>
      <QuotedValue value={link.url} />
      <Button title="Copy link" icon={Copy} onPress={() => void copyText(link.url)} />
      {canShare && <Button title="Share" icon={Share2} variant="secondary" onPress={() => shareText(link.url)} />}
    </>
  );
}
