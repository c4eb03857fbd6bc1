import type { BlastCount } from '../../src/platform/platformServices';

const SOUND_URLS = import.meta.glob<string>('../../assets/sounds/raw/*.mp3', {
  eager: true,
  import: 'default',
});

export function playBuzzer(blastCount: BlastCount): Promise<void> {
  return new Audio(
    SOUND_URLS[`../../assets/sounds/raw/buzzer_${blastCount}.mp3`],
  ).play();
}
