import { act, cleanup } from '@testing-library/react-native';
import { device } from '../native/device';
import { adoptSession, setServerUrl, signOut, syncedState, useSession } from '../store';
import { MemoryShelf, Toggle } from './fakeDevice';
import { FakeServer } from './fakeServer';

const network = new Toggle();

afterEach(async () => {
  cleanup();
  if (useSession.getState().status === 'signedIn') await signOut();
});

/** Points the real stores and sync at a fake server. */
function connectTo(server: FakeServer) {
  network.value = true;
  Object.assign(device, {
    createCall: () => server.call,
    dial: server.dial,
    images: new MemoryShelf(),
    watchNetwork: network.watch,
  });
}

/** Signs in to a fake server with these records, and waits for the directory. The test's end signs out. */
export async function signInToFake(records: Partial<FakeServer> = {}) {
  const server = new FakeServer(records);
  connectTo(server);
  await setServerUrl('https://crm.test');
  await adoptSession({ token: 'token', user: server.me });
  while (!syncedState().workspace || !syncedState().counts) await new Promise((resolve) => setTimeout(resolve));
  return server;
}

export async function setAirplaneMode(server: FakeServer, on: boolean) {
  server.reachable = !on;
  await act(async () => network.set(!on));
}
