import Check from 'lucide-react-native/icons/check';
import CircleDashed from 'lucide-react-native/icons/circle-dashed';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Trophy from 'lucide-react-native/icons/trophy';
import X from 'lucide-react-native/icons/x';

/** The `Icon` props of each session state, and of the event. */
export const DAY_MARKERS = {
  pending: { icon: CircleDot, color: 'accent' },
  done: { icon: Check, color: 'success' },
  skipped: { icon: X, color: 'mutedText' },
  missed: { icon: CircleDashed, color: 'warning' },
  event: { icon: Trophy, color: 'warning' },
} as const;

export type DayMarker = keyof typeof DAY_MARKERS;
