import type { VisitorMessage } from '@live-chat-crm/contract';
import type { Chat } from '../chat/chat';
import { dayLabel, messageRow, unsentRow } from './bubbles';
import { createDetailsForm } from './detailsForm';
import { button, element, icon, setChildren, setText } from './dom';

const NEAR_END_PX = 60;
const RUN_GAP_MS = 5 * 60_000;
const OLDER_LABEL = 'Show earlier messages';

/** A run of messages from one author shows its name and time once, at its end. */
function continuesInto(message: VisitorMessage, next: VisitorMessage | undefined): boolean {
  return (
    next?.author === message.author &&
    next.authorName === message.authorName &&
    Date.parse(next.createdAt) - Date.parse(message.createdAt) < RUN_GAP_MS
  );
}

/** The scrolling list. It follows new messages, unless the visitor has scrolled up to read. */
export class ThreadView {
  // New replies are read out by the widget's own announcer: a live log would read the whole history too.
  private readonly log = element('div', {
    class: 'log',
    role: 'log',
    'aria-live': 'off',
    'aria-label': 'Messages',
    tabindex: 0,
  });
  private readonly jump = button({ class: 'jump', hidden: '' }, () => this.scrollToEnd(), icon('down'), 'New messages');
  readonly root = element('div', { class: 'thread' }, this.log, this.jump);
  private readonly older = button({ class: 'link older' }, () => void this.loadOlder(), OLDER_LABEL);
  private readonly welcome = element(
    'div',
    { class: 'welcome' },
    element('span', { class: 'disc' }, icon('chat')),
    element('h3', {}, 'How can we help?'),
    element('p', {}, 'Our answer will wait for you here, even if you leave and come back.'),
  );
  private readonly detailsForm: HTMLElement;
  private rows = new Map<string, HTMLElement>();
  isAtEnd = true;

  constructor(
    private readonly chat: Chat,
    private readonly businessName: string,
    actions: { onReachEnd(): void; onDetailsDone(): void },
  ) {
    this.detailsForm = createDetailsForm(chat, actions.onDetailsDone);
    let lastTop = 0;
    this.log.addEventListener('scroll', () => {
      const { scrollHeight, scrollTop, clientHeight } = this.log;
      const wasAtEnd = this.isAtEnd;
      // Content that grows also leaves the end behind, but only the visitor scrolls up.
      this.isAtEnd = scrollHeight - scrollTop - clientHeight < NEAR_END_PX || (wasAtEnd && scrollTop >= lastTop);
      lastTop = scrollTop;
      if (this.isAtEnd && !wasAtEnd) actions.onReachEnd();
    });
    const follow = (): void => void (this.isAtEnd && this.scrollToEnd());
    this.log.addEventListener('load', follow, true);
    new ResizeObserver(follow).observe(this.log);
  }

  scrollToEnd(): void {
    this.log.scrollTop = this.log.scrollHeight;
  }

  render(): void {
    const { thread, unread } = this.chat;
    const anchor = this.log.querySelector<HTMLElement>('.row');
    const anchorTop = anchor?.offsetTop ?? 0;
    const rows = this.currentRows();
    setChildren(this.log, [...(thread.olderCursor ? [this.older] : []), ...(rows.length > 0 ? rows : [this.welcome])]);
    this.jump.hidden = this.isAtEnd || unread.length === 0;
    if (this.isAtEnd) this.scrollToEnd();
    else if (anchor?.isConnected) this.log.scrollTop += anchor.offsetTop - anchorTop;
  }

  private currentRows(): HTMLElement[] {
    const { thread, outbox, asksForDetails } = this.chat;
    const previous = this.rows;
    this.rows = new Map();
    const keep = (key: string, create: () => HTMLElement): HTMLElement => {
      const row = previous.get(key) ?? create();
      this.rows.set(key, row);
      return row;
    };

    thread.messages.forEach((message, index) => {
      const day = dayLabel(message.createdAt);
      if (!this.rows.has(day)) keep(day, () => element('p', { class: 'day' }, day));
      const row = keep(message.id, () => messageRow(message, this.businessName));
      row.classList.toggle('continued', continuesInto(message, thread.messages[index + 1]));
      // It stays under the first message, so that the talk moves on past it.
      if (index === 0 && asksForDetails) keep('details form', () => this.detailsForm);
    });
    for (const entry of outbox.entries)
      if (!this.rows.has(entry.id)) keep(`unsent ${entry.id} ${entry.refusal}`, () => unsentRow(entry, this.chat));
    return [...this.rows.values()];
  }

  private async loadOlder(): Promise<void> {
    this.isAtEnd = false;
    setText(this.older, 'Loading…');
    const label = await this.chat.loadOlder().then(
      () => OLDER_LABEL,
      () => 'Could not load earlier messages. Try again',
    );
    setText(this.older, label);
    if (!this.older.isConnected) this.log.focus();
  }
}
