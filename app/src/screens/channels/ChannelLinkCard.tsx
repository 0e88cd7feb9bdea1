import type { ChannelLink } from '@live-chat-crm/contract';
import Copy from 'lucide-react-native/icons/copy';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { copyText, openLink } from '../../components/feedback';
import { QuotedValue } from '../../components/QuotedValue';
import { mediaUrl } from '../../store';
import { Button, Card } from '../../ui';

export function ChannelLinkCard({ link: { kind, label, value } }: { link: ChannelLink }): ReactElement {
  const action =
    kind === 'tryPage'
      ? { title: 'Open', icon: ExternalLink, onPress: () => openLink(mediaUrl(value)) }
      : { title: 'Copy', icon: Copy, onPress: () => void copyText(value) };
  return (
    <Card title={label} action={<Button {...action} label={`${action.title}: ${label}`} variant="soft" size="small" />}>
      <QuotedValue value={value} />
    </Card>
  );
}
