import { fireEvent, screen } from '@testing-library/react-native';
import { createCall, RequestError } from '../../api';
import { useSession } from '../../store';
import { press } from '../../testing/conversationScreen';
import { renderScreens } from '../../testing/render';
import { InviteScreen } from './InviteScreen';
import { SignInScreen } from './SignInScreen';

jest.mock('../../api/client');
const health = jest.fn().mockResolvedValue({ product: 'live-chat-crm' });

async function enterAddress(typed: string) {
  useSession.setState({ status: 'signedOut', serverUrl: null });
  jest.mocked(createCall).mockReturnValue(health);
  renderScreens({ SignIn: SignInScreen, Invite: InviteScreen });
  fireEvent.changeText(screen.getByLabelText('Server address'), typed);
  await press('Continue');
}

test('a phone asks for the server, keeps it, and then asks for the password', async () => {
  await enterAddress('CRM.example.com ');
  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
  expect(useSession.getState().serverUrl).toBe('https://crm.example.com');
});

test('an address that is not our server is not kept', async () => {
  health.mockRejectedValueOnce(new RequestError(404));
  await enterAddress('example.com');
  expect(await screen.findByText('No Live Chat CRM server answers at this address')).toBeOnTheScreen();
  expect(useSession.getState().serverUrl).toBeNull();
});

test('a pasted invite opens its screen', async () => {
  await enterAddress('https://crm.example.com/app/invite?code=abc');
  expect(await screen.findByText('Join your team')).toBeOnTheScreen();
});
