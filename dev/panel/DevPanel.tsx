import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useWindowDimensions } from 'react-native';
import type { PlatformServices } from '../../src/platform/platformServices';
import { DemoAccountSection } from './DemoAccountSection';
import { DeviceSection } from './DeviceSection';
import { InboxSection } from './InboxSection';

/** Matches the media query in main.css. */
const MIN_WINDOW_WIDTH = 780;

const queryClient = new QueryClient();

interface Props {
  services: PlatformServices;
}

export function DevPanel({ services }: Props) {
  if (useWindowDimensions().width < MIN_WINDOW_WIDTH) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <DeviceSection deviceName={services.deviceName} />
      <InboxSection />
      <DemoAccountSection services={services} />
    </QueryClientProvider>
  );
}
