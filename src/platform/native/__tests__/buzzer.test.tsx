import Sound from 'react-native-sound';
import { playBuzzer } from '../buzzer';

jest.mock('react-native-sound', () =>
  Object.assign(jest.fn(), { MAIN_BUNDLE: '/bundle', setCategory: jest.fn() }),
);

function mockSound(loadError = null) {
  const events = [];
  Sound.mockImplementation((fileName, _directory, onLoad) => {
    events.push(`load ${fileName}`);
    setImmediate(() => onLoad(loadError));
    return {
      stop(onStop) {
        events.push('stop');
        onStop();
      },
      play: () => events.push('play'),
    };
  });
  return events;
}

test('a sound is loaded once, and rewound before each playback', async () => {
  const events = mockSound();
  await playBuzzer(2);
  await playBuzzer(2);
  expect(events).toEqual(['load buzzer_2.mp3', 'stop', 'play', 'stop', 'play']);
  expect(Sound.setCategory).toHaveBeenCalledWith('Playback', true);
});

test('a failed load rejects, and is retried by the next call', async () => {
  mockSound({ message: 'resource not found' });
  await expect(playBuzzer(3)).rejects.toThrow('resource not found');

  const events = mockSound();
  await playBuzzer(3);
  expect(events).toEqual(['load buzzer_3.mp3', 'stop', 'play']);
});
