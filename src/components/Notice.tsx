import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { PropsWithChildren } from 'react';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon } from './Icon';

const TONES = {
  info: { icon: Info, color: 'accent' },
  success: { icon: CircleCheck, color: 'success' },
  warning: { icon: TriangleAlert, color: 'warning' },
  error: { icon: CircleAlert, color: 'error' },
} as const;

interface Props extends PropsWithChildren {
  tone: keyof typeof TONES;
  message: string;
}

export function Notice({ tone, message, children }: Props) {
  return (
    <Card leading={<Icon {...TONES[tone]} />}>
      <AppText role={tone === 'error' ? 'alert' : undefined}>{message}</AppText>
      {children}
    </Card>
  );
}
