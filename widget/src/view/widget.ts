import type { WebchatProfile } from '@live-chat-crm/contract';
import type { Chat } from '../chat/chat';
import { authorLabel } from './bubbles';
import { Composer } from './composer';
import { button, element, icon, setText } from './dom';
import { ThreadView } from './threadView';

/** As in the style sheet. */
const FILLS_SCREEN = '(max-width: 520px), (max-height: 520px)';
const MOST_IN_BADGE = 9;

/** The button in the page's corner, and the panel that it opens. */
export class Widget {
  readonly root: HTMLElement;
  private readonly badge = element('span', { class: 'badge', 'aria-hidden': 'true' });
  private readonly launcher = button(
    { class: 'launcher', 'aria-haspopup': 'dialog' },
    () => (this.panel.open ? this.panel.close() : this.open()),
    icon('chat'),
    icon('down'),
    this.badge,
  );
  private readonly trouble = element('p', { class: 'trouble', role: 'status' });
  private readonly announcer = element('p', { class: 'unseen', 'aria-live': 'polite' });
  private readonly panel: HTMLDialogElement;
  private readonly thread: ThreadView;
  private readonly composer: Composer;
  private announcedId: string | undefined;

  constructor(
    private readonly chat: Chat,
    private readonly profile: WebchatProfile,
  ) {
    const { businessName } = profile;
    this.composer = new Composer(chat, profile, () => (this.thread.isAtEnd = true));
    this.thread = new ThreadView(chat, businessName, {
      onReachEnd: () => this.render(),
      onDetailsDone: () => this.composer.focus(),
    });
    this.panel = element(
      'dialog',
      { class: 'panel', 'aria-label': `Chat with ${businessName}` },
      this.createHeader(),
      this.trouble,
      this.thread.root,
      this.composer.root,
    );
    this.root = element('div', { class: 'widget', lang: 'en' }, this.panel, this.launcher, this.announcer);

    this.panel.addEventListener('close', () => {
      this.root.append(this.announcer);
      this.render();
      this.launcher.focus();
    });
    this.root.addEventListener('keydown', ({ key, isComposing }) => {
      if (key === 'Escape' && !isComposing) this.panel.close();
    });
    visualViewport?.addEventListener('resize', () => this.fitAboveKeyboard());
    visualViewport?.addEventListener('scroll', () => this.fitAboveKeyboard());
  }

  render(): void {
    const isOpen = this.panel.open;
    this.chat.isOpen = isOpen;
    this.announceReplies();
    if (isOpen && this.thread.isAtEnd && !document.hidden) this.chat.markSeen();
    if (isOpen) this.thread.render();
    setText(this.trouble, this.chat.trouble ?? '');

    const unread = isOpen ? 0 : this.chat.unread.length;
    setText(this.badge, unread > MOST_IN_BADGE ? `${MOST_IN_BADGE}+` : String(unread || ''));
    this.launcher.setAttribute('aria-expanded', String(isOpen));
    this.launcher.setAttribute('aria-label', unread > 0 ? `Chat with us, ${unread} unread` : 'Chat with us');
  }

  private createHeader(): HTMLElement {
    const { businessName } = this.profile;
    const initial = /[\p{L}\p{N}]/u.exec(businessName)?.[0].toUpperCase();
    return element(
      'div',
      { class: 'header' },
      element('span', { class: 'disc', 'aria-hidden': 'true' }, initial ?? icon('chat')),
      element('div', {}, element('h2', {}, element('bdi', {}, businessName)), element('p', {}, 'Chat with our team')),
      button({ class: 'plain', 'aria-label': 'Close chat' }, () => this.panel.close(), icon('close')),
    );
  }

  private open(): void {
    // Where it covers the page, the page must be out of the keyboard's and the screen reader's reach too.
    if (matchMedia(FILLS_SCREEN).matches) this.panel.showModal();
    else this.panel.show();
    this.panel.append(this.announcer);
    this.thread.isAtEnd = true;
    this.fitAboveKeyboard();
    this.composer.render();
    this.render();
    // On a phone that would raise the keyboard over a reply that the visitor came to read.
    if (matchMedia('(pointer: fine)').matches || this.chat.thread.messages.length === 0) this.composer.focus();
  }

  private announceReplies(): void {
    const reply = this.chat.unread.pop();
    if (!reply || reply.id === this.announcedId) return;
    this.announcedId = reply.id;
    this.announcer.textContent = `${authorLabel(reply, this.profile.businessName)}: ${reply.text || 'Image'}`;
  }

  /** A phone's keyboard covers the page without making it shorter. */
  private fitAboveKeyboard(): void {
    if (!visualViewport || !this.panel.open) return;
    const isZoomed = visualViewport.scale > 1;
    this.panel.style.setProperty('--visible-height', isZoomed ? '' : `${visualViewport.height}px`);
    this.panel.style.setProperty('--visible-top', isZoomed ? '' : `${visualViewport.offsetTop}px`);
  }
}
