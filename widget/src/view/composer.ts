import type { WebchatProfile } from '@live-chat-crm/contract';
import type { Chat } from '../chat/chat';
import { button, element, icon, setText } from './dom';

const IMAGE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif'];
/** The key code of an Enter that only confirms a word in an input method, in Safari. */
const COMPOSING = 229;

export class Composer {
  private readonly field = element('textarea', {
    rows: 1,
    dir: 'auto',
    placeholder: 'Write a message…',
    'aria-label': 'Message',
    enterkeyhint: 'send',
  });
  private readonly picker = element('input', { type: 'file', accept: IMAGE_TYPES.join(), multiple: '', hidden: '' });
  private readonly send = button({ class: 'send', 'aria-label': 'Send' }, () => this.sendText(), icon('send'));
  private readonly problem = element('p', { class: 'problem', role: 'alert' });
  readonly root = element(
    'div',
    { class: 'composer' },
    this.problem,
    element(
      'div',
      { class: 'card' },
      button({ class: 'plain', 'aria-label': 'Attach an image' }, () => this.picker.click(), icon('image')),
      this.picker,
      this.field,
      this.send,
    ),
  );

  constructor(
    private readonly chat: Chat,
    private readonly limits: WebchatProfile,
    private readonly onSend: () => void,
  ) {
    this.field.value = chat.memory.get('draft') ?? '';
    this.field.addEventListener('input', () => this.draftChanged());
    this.field.addEventListener('keydown', (event) => {
      if (event.key !== 'Enter' || event.shiftKey || event.isComposing || event.keyCode === COMPOSING) return;
      event.preventDefault();
      this.sendText();
    });
    this.field.addEventListener('paste', ({ clipboardData }) => {
      // Text copied from an office program comes with a picture of itself.
      if (clipboardData && !clipboardData.types.includes('text/plain')) this.sendImages([...clipboardData.files]);
    });
    this.picker.addEventListener('change', () => {
      this.sendImages([...(this.picker.files ?? [])]);
      this.picker.value = '';
    });
  }

  focus(): void {
    this.field.focus();
  }

  /** Call once it is on screen, where the field can be measured. */
  render(): void {
    const excess = this.text.length - this.limits.maxTextLength;
    setText(this.problem, excess > 0 ? `A message can have at most ${this.limits.maxTextLength} characters` : '');
    this.send.setAttribute('aria-disabled', String(!this.canSend));
    this.field.style.height = '';
    this.field.style.height = `${this.field.scrollHeight}px`;
  }

  private get text(): string {
    return this.field.value.trim();
  }

  private get canSend(): boolean {
    return this.text !== '' && this.text.length <= this.limits.maxTextLength;
  }

  private draftChanged(): void {
    this.chat.memory.set('draft', this.field.value);
    this.render();
  }

  private sendText(): void {
    this.focus();
    if (!this.canSend) return;
    this.onSend();
    this.chat.send(this.text);
    this.field.value = '';
    this.draftChanged();
  }

  private sendImages(files: File[]): void {
    const problems = files.map((file) => this.problemWith(file));
    setText(this.problem, problems.find(Boolean) ?? '');
    this.onSend();
    files.forEach((file, index) => problems[index] || this.chat.send(file));
  }

  private problemWith({ type, size }: File): string | null {
    const { maxImageBytes } = this.limits;
    if (!IMAGE_TYPES.includes(type)) return 'Only JPEG, PNG, WebP and GIF images can be sent';
    return size > maxImageBytes ? `An image can be at most ${maxImageBytes / 1024 / 1024} MB` : null;
  }
}
