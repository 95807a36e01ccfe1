import { notificationAsync } from 'expo-haptics';
import { Vibration } from 'react-native';

import { haptics } from '../../src/lib/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));

it.each(['success', 'warning', 'error'])('plays the %s feedback', (feedback) => {
  haptics.playFeedback(feedback);

  expect(notificationAsync).toHaveBeenLastCalledWith(feedback);
});

it('handles the rejection of a device without haptics', () => {
  const rejection = Promise.reject(new Error('Haptics are unavailable'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  notificationAsync.mockReturnValueOnce(rejection);

  haptics.playFeedback('success');

  expect(catchSpy).toHaveBeenCalled();
});

it('plays a vibration pattern that does not repeat', () => {
  haptics.playVibration();

  expect(Vibration.vibrate).toHaveBeenCalledWith([0, 400, 200, 400]);
});
