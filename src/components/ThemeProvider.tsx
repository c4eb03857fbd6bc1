import { useContext, type PropsWithChildren } from 'react';
import { StatusBar, StyleSheet, useColorScheme, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { DeviceContext } from '../data/contexts';
import { DEFAULT_SETTINGS } from '../data/device';
import { ThemeContext, THEMES } from '../theme';

/** Applies until the device's settings have loaded. */
const defaultSettings = createStore(() => DEFAULT_SETTINGS);

export function ThemeProvider({ children }: PropsWithChildren) {
  const settings = useContext(DeviceContext)?.settings ?? defaultSettings;
  const preference = useStore(settings, state => state.theme);
  const systemTheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const theme = THEMES[preference === 'system' ? systemTheme : preference];

  return (
    <ThemeContext value={theme}>
      <StatusBar
        barStyle={theme.name === 'dark' ? 'light-content' : 'dark-content'}
      />
      <View style={[styles.root, { backgroundColor: theme.colors.background }]}>
        {children}
      </View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, overflow: 'hidden' },
});
