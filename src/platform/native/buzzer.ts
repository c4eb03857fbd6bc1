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

export async function playBuzzer(blastCount: BlastCount): Promise<void> {
  // Playback sounds even with the ring switch on silent, and mixes with other audio.
  Sound.setCategory('Playback', true);
  const sound = await loadBuzzer(blastCount).catch((error: unknown) => {
    loadBuzzer.cache.delete(blastCount);
    throw new Error(
      `Loading the sound for blastCount ${blastCount} failed: ${JSON.stringify(error)}`,
    );
  });
  sound.stop(() => sound.play());
}
