import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTheme } from '../hooks/useTheme';
import { useDependencies } from '../platform/dependencies';
import { navigationRef } from './navigationRef';

/** Provides navigation in the app's colours, and hides the splash once the first screen is mounted. */
export function NavigationRoot({ children }: { children: ReactNode }): ReactElement {
  const { splash } = useDependencies();
  const { colors, isDark } = useTheme();

  const theme = useMemo((): Theme => {
    const base = isDark ? DarkTheme : DefaultTheme;
    const { page, card, text, border, primary } = colors;
    return { ...base, colors: { ...base.colors, background: page, card, text, border, primary } };
  }, [colors, isDark]);

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => splash.hide()}>
      {children}
    </NavigationContainer>
  );
}
