import '../src/platform/native/polyfills';
import { registerApp } from '../App';
import { createNativeServices } from '../src/platform/native/createNativeServices';

// On Android, `adb reverse tcp:3000 tcp:3000` forwards this port to `npm run dev`.
registerApp(createNativeServices('http://localhost:3000'));
