import type { ReactElement } from 'react';
import { ConfirmHost } from './confirm';
import { ToastHost } from './toast';

/** Where `confirm` and `toast` appear. The app has one, and so does each modal, which would otherwise cover it. */
export function Overlays(): ReactElement {
  return (
    <>
      <ConfirmHost />
      <ToastHost />
    </>
  );
}
