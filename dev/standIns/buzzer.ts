import type { BlastCount } from '../../src/platform/platformServices';

const SOUND_URLS = import.meta.glob<string>('../../assets/sounds/raw/*.mp3', {
  eager: true,
  import: 'default',
  // Data URLs play offline, as a phone's bundled sounds do.
  query: '?inline',
});

export function playBuzzer(blastCount: BlastCount): Promise<void> {
  return new Audio(
    SOUND_URLS[`../../assets/sounds/raw/buzzer_${blastCount}.mp3`],
  ).play();
}
