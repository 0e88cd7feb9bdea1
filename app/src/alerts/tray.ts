import type { AlertFrame } from '@live-chat-crm/contract';
import { notifier } from '../native/notifier';
import { oneAtATime } from '../sync';

/** The notifications that are showing, one for each conversation. */
export class Tray {
  private readonly shown = new Set<string>();
  /** A dismissal must not overtake the notification that it is for. */
  private readonly inTurn = oneAtATime();

  constructor() {
    void this.inTurn(async () => (await notifier.showing()).forEach((id) => this.shown.add(id)));
  }

  show({ conversationId, title, body }: AlertFrame): void {
    this.shown.add(conversationId);
    void this.inTurn(() => notifier.show({ conversationId, title, body }));
  }

  clear(isDone: (conversationId: string) => boolean = () => true): void {
    for (const id of [...this.shown].filter(isDone)) {
      this.shown.delete(id);
      void this.inTurn(() => notifier.dismiss(id));
    }
  }
}
