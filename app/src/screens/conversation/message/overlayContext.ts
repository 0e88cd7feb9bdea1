import { createContext, use } from 'react';

export type OverlayKind = 'actions' | 'language' | 'photo';
type OpenOverlay = (kind: OverlayKind, messageId: string) => void;

export const OverlayContext = createContext<OpenOverlay>(() => undefined);

export function useOpenOverlay(): OpenOverlay {
  return use(OverlayContext);
}
