import { createRoot } from 'react-dom/client';
import App from '../App';
import './main.css';
import { DevPanel } from './panel/DevPanel';
import { createBrowserServices } from './standIns/createBrowserServices';
import './standIns/lottieRuntime';

const deviceName =
  new URLSearchParams(location.search).get('device') ?? 'Browser';
const services = createBrowserServices(import.meta.env.API_URL, deviceName);

createRoot(document.getElementById('phone') as HTMLElement).render(
  <App platformServices={services} />,
);
createRoot(document.getElementById('panel') as HTMLElement).render(
  <DevPanel services={services} />,
);
