import { endpoints, type TransportInfo } from '@live-chat-crm/contract';
import { screen } from '@testing-library/react-native';
import { RequestError } from '../../api';
import { press, type } from '../../testing/byLabel';
import { aChannel, aUser } from '../../testing/records';
import { renderScreens } from '../../testing/render';
import { signInToFake } from '../../testing/signedIn';
import { ChannelEditorScreen } from './ChannelEditorScreen';

const LINE: TransportInfo = {
  name: 'line',
  label: 'A line',
  description: '',
  types: ['sms', 'telegram'],
  fields: [
    { key: 'port', label: 'Port', kind: 'number' },
    { key: 'password', label: 'Password', kind: 'secret' },
    { key: 'tls', label: 'TLS', kind: 'switch' },
    { key: 'origins', label: 'Origins', kind: 'list', optional: true },
    { key: 'mode', label: 'Mode', kind: 'text', onlyFor: ['telegram'] },
  ],
};
const OTHER: TransportInfo = { ...LINE, name: 'other', label: 'Another way', fields: [] };
const channel = aChannel({ type: 'sms', transport: 'line', settings: { port: 2775, tls: true, origins: ['a.test'] } });

async function showEditor(params: object) {
  const server = await signInToFake({ me: aUser({ role: 'admin' }), channels: [channel] });
  server.on(endpoints.listTransports, () => ({ items: [LINE, OTHER], nextCursor: null }));
  renderScreens({ ChannelEditor: ChannelEditorScreen }, params);
  return server;
}

test("a new channel's form is the transport's, keeps what was typed, and shows the server's faults", async () => {
  const server = await showEditor({ type: 'sms' });
  const error = { code: 'invalid', message: 'Refused', fields: { 'settings.port': 'No such port' } };
  server.on(endpoints.createChannel, () => Promise.reject(new RequestError(400, { error })));
  await type('Port', '99999');
  await press('Another way');
  await press('A line');
  await press('Connect');
  await screen.findByText('Password is required');
  await type('Password', 'secret ');
  await press('Connect');
  await screen.findByText('No such port');
  expect(server.requestsTo(endpoints.createChannel).map(({ body }) => body)).toEqual([
    {
      type: 'sms',
      transport: 'line',
      label: 'SMS',
      settings: { port: 99999, password: 'secret', tls: false, origins: null },
    },
  ]);
});

test('an edit sends only what it changed: no settings for a rename, no blank secret, and null for an emptied one', async () => {
  const server = await showEditor({ channelId: channel.id });
  server.on(endpoints.updateChannel, ({ body }) => ({ ...channel, label: body.label ?? 'Shop line' }));
  await type('Name', 'Shop line');
  await press('Save');
  await screen.findByText('Channel saved');
  await type('Origins', '');
  await press('Save');
  expect(server.requestsTo(endpoints.updateChannel).map(({ body }) => body)).toEqual([
    { label: 'Shop line' },
    { settings: { origins: null } },
  ]);
});
