import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
} from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo } from 'react';
import { ThemeProvider, useTheme } from '../../../contexts/ThemeContext.js';
import { usePreferences } from '../../../hooks/usePreferences.js';

/** Applies the chosen theme to the app, the navigators, the window and the status bar. */
export function AppTheme({ children }) {
  const themeMode = usePreferences((preferences) => preferences.themeMode);
  return (
    <ThemeProvider mode={themeMode}>
      <SystemTheme>{children}</SystemTheme>
    </ThemeProvider>
  );
}

function SystemTheme({ children }) {
  const { isDark, colors } = useTheme();

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.canvas } };
  }, [isDark, colors]);

  useEffect(() => {
    setBackgroundColorAsync(colors.canvas);
  }, [colors]);

  return (
    <NavigationThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </NavigationThemeProvider>
  );
}
