import { render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import {
  useMicrophonePermission,
  useVideoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { playBuzzer } from '../buzzer';
import { nativeCamera } from '../camera';

jest.mock('@dr.pogodin/react-native-fs', () => ({
  stat: async () => ({ size: 2048 }),
}));
jest.mock('react-native-sound', () =>
  Object.assign(jest.fn(), { setCategory: jest.fn() }),
);
jest.mock('react-native-vision-camera', () => ({
  Camera: () => null,
  CommonResolutions: {},
  useMicrophonePermission: jest.fn(),
  useVideoOutput: jest.fn(),
  VisionCamera: {},
}));

const EXPECTED_VIDEO = { uri: 'file:///tmp/clip%201.mp4', sizeBytes: 2048 };

afterEach(() => jest.restoreAllMocks());

function renderPreview({ hasMicrophonePermission = false } = {}) {
  useMicrophonePermission.mockReturnValue({
    hasPermission: hasMicrophonePermission,
  });
  let finishRecording;
  const recorder = {
    isRecording: false,
    startRecording: jest.fn(async onFinish => {
      recorder.isRecording = true;
      finishRecording = onFinish;
    }),
    async stopRecording() {
      recorder.isRecording = false;
      finishRecording('/tmp/clip 1.mp4');
    },
  };
  const output = {
    setOutputSettings: jest.fn(),
    createRecorder: jest.fn(async () => recorder),
  };
  useVideoOutput.mockReturnValue(output);
  const ref = createRef();
  render(<nativeCamera.Preview ref={ref} position="back" />);
  return { preview: ref.current, output, recorder };
}

test.each([
  ['ios', [[{ codec: 'h264' }]]],
  ['android', []],
])('on %s, a recording runs until it is stopped', async (os, expectedCalls) => {
  jest.replaceProperty(Platform, 'OS', os);
  const { preview, output, recorder } = renderPreview();
  // With no recording in progress, this must not affect the next one.
  await preview.stopRecording();

  const video = preview.recordVideo(20);
  await waitFor(() => expect(recorder.isRecording).toBe(true));
  await preview.stopRecording();

  expect(await video).toEqual(EXPECTED_VIDEO);
  expect(output.createRecorder).toHaveBeenCalledWith({ maxDuration: 20 });
  expect(output.setOutputSettings.mock.calls).toEqual(expectedCalls);
});

test('a stop that precedes the start of the recorder takes effect', async () => {
  const { preview } = renderPreview();
  const video = preview.recordVideo(20);
  await preview.stopRecording();
  expect(await video).toEqual(EXPECTED_VIDEO);
});

test('recordVideo rejects if the recorder fails to start', async () => {
  const { preview, recorder } = renderPreview();
  recorder.startRecording.mockRejectedValue(new Error('ENOSPC'));
  await expect(preview.recordVideo(20)).rejects.toThrow('ENOSPC');
});

test('audio is disabled without the microphone permission', () => {
  renderPreview();
  expect(useVideoOutput.mock.lastCall[0].enableAudio).toBe(false);
});

test('the buzzer sets the audio category only after the microphone is closed', async () => {
  Sound.mockImplementation((_fileName, _directory, onLoad) => {
    setImmediate(onLoad);
    return { play: jest.fn() };
  });
  renderPreview({ hasMicrophonePermission: true });
  await playBuzzer(1);
  expect(Sound.setCategory).not.toHaveBeenCalled();

  screen.unmount();
  await playBuzzer(1);
  expect(Sound.setCategory).toHaveBeenCalledWith('Playback', false);
});

test.each([
  ['not-determined', 'authorized', true, ['camera', 'microphone']],
  ['not-determined', 'denied', false, ['camera']],
  ['denied', 'denied', false, []],
  ['authorized', 'authorized', true, ['microphone']],
])(
  'requestPermission from status %s to %s resolves to %s',
  async (initialStatus, finalStatus, expectedResult, expectedPrompts) => {
    const prompts = [];
    Object.assign(VisionCamera, {
      cameraPermissionStatus: initialStatus,
      microphonePermissionStatus: 'not-determined',
      async requestCameraPermission() {
        prompts.push('camera');
        this.cameraPermissionStatus = finalStatus;
      },
      async requestMicrophonePermission() {
        prompts.push('microphone');
        this.microphonePermissionStatus = 'denied';
      },
    });
    expect(await nativeCamera.requestPermission()).toBe(expectedResult);
    expect(prompts).toEqual(expectedPrompts);
  },
);
