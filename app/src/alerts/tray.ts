import type { AlertFrame } from '@live-chat-crm/contract';
import { notifier } from '../native/notifier';
import { ignoreFailure } from '../sync';

/** The notifications that are showing, one for each conversation. */
export class Tray {
  private readonly shown = new Set<string>();
  private lastChange: Promise<unknown> = Promise.resolve();

  constructor() {
    this.inTurn(async () => (await notifier.showing()).forEach((id) => this.shown.add(id)));
  }

  show({ conversationId, title, body }: AlertFrame): void {
    this.shown.add(conversationId);
    this.inTurn(() => notifier.show({ conversationId, title, body }));
  }

  clear(isDone: (conversationId: string) => boolean = () => true): void {
    for (const id of [...this.shown].filter(isDone)) {
      this.shown.delete(id);
      this.inTurn(() => notifier.dismiss(id));
    }
  }

  /** A dismissal must not overtake the notification that it is for. A refusal by the system stops nothing else. */
  private inTurn(change: () => Promise<void>): void {
    this.lastChange = this.lastChange.then(change).catch(ignoreFailure);
  }
}
