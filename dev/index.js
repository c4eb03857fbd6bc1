import '../src/platform/native/polyfills';
import { registerApp } from '../App';
import { createNativeServices } from '../src/platform/native/createNativeServices';
import { FakeBilling } from './FakeBilling';

// On Android, `adb reverse tcp:3000 tcp:3000` forwards this port to `npm run dev`.
const services = createNativeServices('http://localhost:3000');

registerApp({
  ...services,
  billing: new FakeBilling(services.openStorage('fakeBilling')),
});
