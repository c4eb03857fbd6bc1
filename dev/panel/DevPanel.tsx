import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useWindowDimensions } from 'react-native';
import type { BrowserServices } from '../standIns/createBrowserServices';
import { BillingSection } from './BillingSection';
import { DemoAccountSection } from './DemoAccountSection';
import { DeviceSection } from './DeviceSection';
import { InboxSection } from './InboxSection';

/** Matches the media query in main.css. */
const MIN_WINDOW_WIDTH = 780;

const queryClient = new QueryClient();

interface Props {
  services: BrowserServices;
}

export function DevPanel({ services }: Props) {
  if (useWindowDimensions().width < MIN_WINDOW_WIDTH) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <DeviceSection deviceName={services.deviceName} />
      <BillingSection billing={services.billing} />
      <InboxSection />
      <DemoAccountSection services={services} />
    </QueryClientProvider>
  );
}
