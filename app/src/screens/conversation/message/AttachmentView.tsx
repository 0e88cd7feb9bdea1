import type { Attachment, AttachmentKind, Message } from '@live-chat-crm/contract';
import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileText from 'lucide-react-native/icons/file-text';
import ImageGlyph from 'lucide-react-native/icons/image';
import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { openLink } from '../../../components/feedback';
import { mediaUrl } from '../../../store';
import { space } from '../../../theme';
import { IconDisc, Tappable, Text } from '../../../ui';
import { Photo } from './Photo';
import { voiceOf } from './voices';

const KINDS: Record<AttachmentKind, { title: string; icon: LucideIcon }> = {
  image: { title: 'Photo', icon: ImageGlyph },
  video: { title: 'Video', icon: Video },
  audio: { title: 'Voice message', icon: Mic },
  file: { title: 'File', icon: FileText },
};

interface Props {
  message: Message;
  attachment: Attachment;
}

function sizeOf(bytes: number): string {
  return bytes < 1e6 ? `${Math.ceil(bytes / 1e3)} KB` : `${(bytes / 1e6).toFixed(1)} MB`;
}

export function AttachmentView({ message, attachment }: Props): ReactElement {
  const { kind, state, bytes } = attachment;
  const url = message.attachmentUrl && mediaUrl(message.attachmentUrl);
  const [brokenUrl, setBrokenUrl] = useState<string>();
  const row = { message, attachment };

  if (state === 'loading') return <FileRow {...row} hint="Downloading…" />;
  if (state === 'failed' || !url) return <FileRow {...row} failed hint="Couldn't be downloaded" />;
  if (kind !== 'image') {
    const hint = bytes ? `${sizeOf(bytes)} · Tap to open` : 'Tap to open';
    return <FileRow {...row} hint={hint} onPress={() => openLink(url)} />;
  }
  if (url === brokenUrl) {
    return <FileRow {...row} failed hint="Didn't load · Tap to try again" onPress={() => setBrokenUrl(undefined)} />;
  }
  return <Photo messageId={message.id} attachment={attachment} url={url} onError={() => setBrokenUrl(url)} />;
}

function FileRow(props: Props & { hint: string; failed?: boolean; onPress?: () => void }): ReactElement {
  const { message, attachment, hint, failed, onPress } = props;
  const { ink, faint } = voiceOf(message);
  const { title, icon } = KINDS[attachment.kind];
  const name = attachment.name ?? title;
  const content = (
    <>
      <IconDisc icon={failed ? CircleAlert : icon} tone={failed ? 'danger' : 'accent'} />
      <View style={styles.texts}>
        <Text weight="700" color={ink} numberOfLines={2}>
          {name}
        </Text>
        <Text variant="hint" color={faint}>
          {hint}
        </Text>
      </View>
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Tappable label={`${name}, ${hint}`} onPress={onPress} style={styles.row}>
      {content}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-start', gap: 10, paddingTop: space.xxs },
  texts: { flexShrink: 1 },
});
