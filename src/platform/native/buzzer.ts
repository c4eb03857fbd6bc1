import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import type { BlastCount } from '../../../core/training';

function loadSound(fileName: string): Promise<Sound> {
  return new Promise((resolve, reject) => {
    const sound: Sound = new Sound(fileName, Sound.MAIN_BUNDLE, error =>
      error
        ? reject(
            new Error(`Loading ${fileName} failed: ${JSON.stringify(error)}`),
          )
        : resolve(sound),
    );
  });
}

let isMicrophoneActive = false;

/** On iOS the camera shares the audio session, and the Playback category would disable its input. */
export function setMicrophoneActive(isActive: boolean): void {
  isMicrophoneActive = isActive;
}

export async function playBuzzer(blastCount: BlastCount): Promise<void> {
  // The Playback category ignores the ring switch. On iOS, the library adds an option to
  // `mixWithOthers` that only a recording category accepts, and the whole call fails.
  const mixWithOthers = Platform.OS !== 'ios';
  if (!isMicrophoneActive) Sound.setCategory('Playback', mixWithOthers);
  const sound = await loadSound(`buzzer_${blastCount}.wav`);
  // On iOS, the library replays an unreleased sound on every audio route change.
  sound.play(() => sound.release());
}
