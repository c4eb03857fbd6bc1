import { memoize } from 'es-toolkit';
import Sound from 'react-native-sound';
import type { BlastCount } from '../platformServices';

const loadBuzzer = memoize(
  (blastCount: BlastCount) =>
    new Promise<Sound>((resolve, reject) => {
      const sound: Sound = new Sound(
        `buzzer_${blastCount}.mp3`,
        Sound.MAIN_BUNDLE,
        error => (error ? reject(error) : resolve(sound)),
      );
    }),
);

let isMicrophoneActive = false;

/** On iOS the camera shares the audio session, and the Playback category would disable its input. */
export function setMicrophoneActive(isActive: boolean): void {
  isMicrophoneActive = isActive;
}

export async function playBuzzer(blastCount: BlastCount): Promise<void> {
  // Playback sounds even with the ring switch on silent, and mixes with other audio.
  if (!isMicrophoneActive) Sound.setCategory('Playback', true);
  const sound = await loadBuzzer(blastCount).catch((error: unknown) => {
    loadBuzzer.cache.delete(blastCount);
    throw new Error(
      `Loading the sound for blastCount ${blastCount} failed: ${JSON.stringify(error)}`,
    );
  });
  sound.stop(() => sound.play());
}
