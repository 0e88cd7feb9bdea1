import { startTestServer } from '../../../testing/startTestServer';
import type { TestServerOptions } from '../../../testing/testServer';
import { findWebchat, TestVisitor } from './testVisitor';

export async function startWebchat(options?: TestServerOptions) {
  const server = await startTestServer(options);
  const { admin } = server;
  const channel = await findWebchat(admin);
  const newVisitor = () => new TestVisitor(server, channel.id);

  /** A new visitor, who has written once. */
  async function openChat(text = 'Hello') {
    const visitor = newVisitor();
    await visitor.write(text);
    const { id, contactId } = (await admin.inbox())[0]!;
    return { visitor, conversationId: id, contactId };
  }
  return { server, admin, channel, newVisitor, openChat };
}
