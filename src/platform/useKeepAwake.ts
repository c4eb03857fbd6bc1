import { useEffect } from 'react';
import { usePlatform } from './PlatformContext';

/** Screens that keep the display on can be stacked, such as the timer over Scoring. */
let holderCount = 0;

/** Keeps the display on while the calling screen is mounted. */
export function useKeepAwake(): void {
  const { setKeepAwake } = usePlatform();
  useEffect(() => {
    holderCount += 1;
    setKeepAwake(true);
    return () => {
      holderCount -= 1;
      setKeepAwake(holderCount > 0);
    };
  }, [setKeepAwake]);
}
