import './src/platform/native/polyfills';
import { apiUrl, sentryDsn } from './app.json';
import { registerApp } from './App';
import { startCrashReporting } from './src/crashReporting';
import { createNativeServices } from './src/platform/native/createNativeServices';

startCrashReporting(sentryDsn);
registerApp(createNativeServices(apiUrl));
