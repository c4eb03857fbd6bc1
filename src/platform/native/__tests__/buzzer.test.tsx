import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import { playBuzzer } from '../buzzer';

jest.mock('react-native-sound', () =>
  Object.assign(jest.fn(), { MAIN_BUNDLE: '/bundle', setCategory: jest.fn() }),
);

afterEach(() => jest.restoreAllMocks());

function mockSound(loadError = null) {
  const sound = { play: jest.fn(), release: jest.fn() };
  Sound.mockImplementation((_fileName, _directory, onLoad) => {
    setImmediate(() => onLoad(loadError));
    return sound;
  });
  return sound;
}

test('a sound is released once its playback ends', async () => {
  const sound = mockSound();
  await playBuzzer(2);
  expect(Sound.mock.lastCall[0]).toBe('buzzer_2.wav');
  expect(sound.release).not.toHaveBeenCalled();

  const [finishPlayback] = sound.play.mock.lastCall;
  finishPlayback(true);
  expect(sound.release).toHaveBeenCalledTimes(1);
});

test.each([
  ['ios', false],
  ['android', true],
])(
  'on %s, the category is Playback with mixWithOthers %s',
  async (os, mixWithOthers) => {
    jest.replaceProperty(Platform, 'OS', os);
    mockSound();
    await playBuzzer(1);
    expect(Sound.setCategory).toHaveBeenLastCalledWith(
      'Playback',
      mixWithOthers,
    );
  },
);

test('a failed load rejects with its cause', async () => {
  mockSound({ message: 'resource not found' });
  await expect(playBuzzer(3)).rejects.toThrow('resource not found');
});
