import { startTestServer } from '../../testing/startTestServer';

/** An admin, the agents Bo and Cy, and one unassigned WhatsApp conversation with Kim. The clock stands still. */
export async function startTeam() {
  const server = await startTestServer({ at: '2026-03-02T10:00:00.000Z' });
  const [bo, cy, gateway] = await Promise.all([
    server.addMember('Bo'),
    server.addMember('Cy'),
    server.addGateway('whatsapp'),
  ]);
  const { id } = await gateway.open('Kim', 'Hi');
  return { server, admin: server.admin, bo, cy, gateway, id };
}
