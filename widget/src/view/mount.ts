import type { WebchatProfile } from '@live-chat-crm/contract';
import type { Chat } from '../chat/chat';
import frameStyles from '../styles/frame.css';
import threadStyles from '../styles/thread.css';
import formStyles from '../styles/forms.css';
import { element } from './dom';
import { Widget } from './widget';

export const HOST_TAG = 'live-chat-widget';

/** A page's content policy may forbid a style element, but never a constructed sheet. Safari has them from 16.4. */
function addStyles(shadow: ShadowRoot, styles: string): void {
  try {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(styles);
    shadow.adoptedStyleSheets = [sheet];
  } catch {
    shadow.append(element('style', {}, styles));
  }
}

/** In the top layer, no transform, clip or z-index of the page can move or cover it. */
function raise(root: HTMLElement): void {
  if (!('showPopover' in root)) return;
  root.popover = 'manual';
  root.showPopover();
}

export function mountWidget(chat: Chat, profile: WebchatProfile): void {
  const widget = new Widget(chat, profile);
  const host = document.createElement(HOST_TAG);
  const shadow = host.attachShadow({ mode: 'open' });
  addStyles(shadow, frameStyles + threadStyles + formStyles);
  shadow.append(widget.root);
  document.body.append(host);
  raise(widget.root);

  // The page cannot see that the keys go to a field, and would take them for its own shortcuts.
  for (const type of ['keydown', 'keypress', 'keyup']) host.addEventListener(type, (event) => event.stopPropagation());
  addEventListener('beforeunload', (event) => {
    if (chat.outbox.waiting.some(({ image, refusal }) => image && !refusal)) event.preventDefault();
  });
  widget.render();
  chat.start(() => widget.render());
}
