import { endpoints, type Contact, type FlowSubscription } from '@live-chat-crm/contract';
import { refusal, type FakeServer } from './fakeServer';
import { aContact } from './records';

const page = <Item>(items: Item[]) => ({ items, nextCursor: null });

/** Serves one contact from a fake server, with the real one's rule for stale saves. */
export class FakeContact {
  contact: Contact;
  subscriptions: FlowSubscription[] = [];
  private readonly server: FakeServer;

  constructor(server: FakeServer, fields: Partial<Contact> = {}) {
    this.server = server;
    this.contact = aContact(fields);
    server.on(endpoints.getContact, () => this.contact);
    server.on(endpoints.listContactConversations, () => page(server.conversations));
    server.on(endpoints.listSubscriptions, () => page(this.subscriptions));
    server.on(endpoints.listFieldNames, () => page(['Budget', 'Plan']));
    server.on(endpoints.tagContact, ({ body }) => this.change({ tagIds: [...this.contact.tagIds, body.tagId] }));
    server.on(endpoints.untagContact, ({ params }) =>
      this.change({ tagIds: this.contact.tagIds.filter((id) => id !== params.tagId) }),
    );
    server.on(endpoints.updateContact, ({ body: { updatedAt, ...changes } }) => {
      if (updatedAt === this.contact.updatedAt) return this.save(changes);
      throw refusal(409, 'contact_changed', 'Stale', { contact: this.contact });
    });
  }

  save(changes: Partial<Contact>) {
    return this.change({ ...changes, updatedAt: new Date(Date.parse(this.contact.updatedAt) + 1).toISOString() });
  }

  private change(changes: Partial<Contact>) {
    this.contact = { ...this.contact, ...changes, revision: this.server.seq + 1 };
    this.server.emit({ type: 'contact.updated', contact: this.contact });
    return this.contact;
  }
}
