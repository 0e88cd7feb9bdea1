import type { Message } from '@live-chat-crm/contract';
import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { mediaUrl } from '../../../store';
import { Sheet } from '../../../ui';
import { SourceLanguageChoices } from '../translation/SourceLanguageChoices';
import { MessageActions } from './MessageActions';
import { OverlayContext, type OverlayKind } from './overlayContext';
import { PhotoViewer } from './PhotoViewer';

/** Hosts what a row opens over the screen. Rows are recycled, so they cannot host it themselves. */
export function MessageOverlays({ messages, children }: { messages: Message[]; children: ReactNode }): ReactElement {
  const [{ kind, messageId }, setOverlay] = useState<{ kind?: OverlayKind; messageId?: string }>({});
  const message = messageId === undefined ? undefined : messages.find(({ id, unsent }) => id === messageId && !unsent);
  // The message stays, for a sheet to show while it slides away.
  const close = (): void => setOverlay({ messageId });
  const open = useCallback((opened: OverlayKind, id: string) => {
    Keyboard.dismiss();
    setOverlay({ kind: opened, messageId: id });
  }, []);

  return (
    <OverlayContext value={open}>
      {children}
      {message && (
        <>
          <Sheet visible={kind === 'actions'} title="Message" onClose={close}>
            <MessageActions message={message} onDone={close} />
          </Sheet>
          <Sheet visible={kind === 'language'} title="Translate from" onClose={close}>
            <SourceLanguageChoices message={message} onDone={close} />
          </Sheet>
          {kind === 'photo' && message.attachmentUrl && (
            <PhotoViewer url={mediaUrl(message.attachmentUrl)} cacheKey={message.attachment?.hash} onClose={close} />
          )}
        </>
      )}
    </OverlayContext>
  );
}
