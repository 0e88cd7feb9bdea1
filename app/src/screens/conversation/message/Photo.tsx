import type { Attachment } from '@live-chat-crm/contract';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { themedStyles } from '../../../theme';
import { Tappable } from '../../../ui';
import { useOpenOverlay } from './overlayContext';

const FRAME = { width: 250, maxHeight: 340, minHeight: 100, shareOfScreen: 0.68 };

interface Props {
  messageId: string;
  attachment: Attachment;
  url: string;
  onError: () => void;
}

/** Sized before it loads, so that the thread does not move when it does. */
export function Photo({ messageId, attachment, url, onError }: Props): ReactElement {
  const styles = useStyles();
  const openOverlay = useOpenOverlay();
  const width = Math.min(FRAME.width, useWindowDimensions().width * FRAME.shareOfScreen);
  const ratio = attachment.width && attachment.height ? attachment.height / attachment.width : 1;
  const height = Math.round(Math.min(FRAME.maxHeight, Math.max(FRAME.minHeight, width * ratio)));

  return (
    <Tappable
      label="Open photo"
      onPress={() => openOverlay('photo', messageId)}
      style={[styles.frame, { minWidth: width, height }]}
    >
      <Image
        source={{ uri: url, cacheKey: attachment.hash }}
        recyclingKey={messageId}
        accessibilityLabel="Photo"
        onError={onError}
        style={StyleSheet.absoluteFill}
      />
    </Tappable>
  );
}

const useStyles = themedStyles((colors) => ({
  frame: {
    // Reaches into the bubble's padding, to leave a thin even rim.
    marginHorizontal: -10,
    marginTop: -5,
    overflow: 'hidden',
    borderRadius: 14,
    backgroundColor: colors.inset,
  },
}));
