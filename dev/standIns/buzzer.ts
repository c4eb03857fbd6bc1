import type { BlastCount } from '../../core/training';

const SOUND_URLS = import.meta.glob<string>('../../assets/sounds/raw/*.wav', {
  eager: true,
  import: 'default',
  // Data URLs play offline, as a phone's bundled sounds do.
  query: '?inline',
});

export function playBuzzer(blastCount: BlastCount): Promise<void> {
  return new Audio(
    SOUND_URLS[`../../assets/sounds/raw/buzzer_${blastCount}.wav`],
  ).play();
}
