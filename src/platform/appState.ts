import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';

export function createAppState() {
  const appState = createStore(() => ({ isActive: true }));
  AppState.addEventListener('change', status =>
    appState.setState({ isActive: status !== 'background' }),
  );
  return appState;
}
