import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { device } from './device';

test('the network is asked about again on a return to the foreground', () => {
  const listen = jest.spyOn(AppState, 'addEventListener').mockReturnValue({ remove: jest.fn() });
  device.watchNetwork(() => {});
  const enter = listen.mock.lastCall![1];
  enter('background');
  expect(NetInfo.refresh).not.toHaveBeenCalled();
  enter('active');
  expect(NetInfo.refresh).toHaveBeenCalledTimes(1);
});
