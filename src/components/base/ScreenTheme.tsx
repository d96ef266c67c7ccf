import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement, ReactNode } from 'react';

import { ThemeContext, THEMES, useTheme } from '@/theme/theme';

interface ScreenThemeProps {
  isDark: boolean;
  children: ReactNode;
}

/** While `isDark`, gives a screen the dark theme and a light status bar in both appearances. */
export function ScreenTheme({ isDark, children }: ScreenThemeProps): ReactElement {
  const systemTheme = useTheme();
  const isFocused = useIsFocused();
  return (
    <ThemeContext value={isDark ? THEMES.dark : systemTheme}>
      {isDark && isFocused && <StatusBar style="light" />}
      {children}
    </ThemeContext>
  );
}
