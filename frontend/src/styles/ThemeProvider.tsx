import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  ThemeProvider as PaperThemeProvider,
  type MD3Theme,
} from 'react-native-paper';
import { useAppearanceStore } from '@/stores/appearance';
import { darkTheme, lightTheme, ThemeContext, type Theme } from './theme';
import { fontFamilies } from './typography';

function createPaperTheme({ isDark, colors }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.medium, fontWeight: 'normal', letterSpacing: 0 } }),
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      onPrimary: colors.onPrimary,
      primaryContainer: colors.primarySoft,
      secondary: colors.accent,
      secondaryContainer: colors.accentSoft,
      background: colors.screenBackground,
      surface: colors.surfaceRaised,
      surfaceVariant: colors.primarySoft,
      onSurface: colors.text,
      onSurfaceVariant: colors.textMuted,
      outline: colors.controlOutline,
      outlineVariant: colors.border,
      error: colors.danger,
      inverseSurface: colors.hero,
      inverseOnSurface: colors.onHero,
      inversePrimary: colors.heroAccent,
    },
  };
}

const lightPaperTheme = createPaperTheme(lightTheme);
const darkPaperTheme = createPaperTheme(darkTheme);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const systemScheme = useColorScheme();
  const appearance = useAppearanceStore((state) => state.appearance);
  const isDark = (appearance === 'system' ? systemScheme : appearance) === 'dark';
  const theme = isDark ? darkTheme : lightTheme;

  useEffect(() => {
    void setBackgroundColorAsync(theme.colors.screenBackground);
  }, [theme]);

  return (
    <ThemeContext value={theme}>
      <PaperThemeProvider theme={isDark ? darkPaperTheme : lightPaperTheme}>{children}</PaperThemeProvider>
    </ThemeContext>
  );
}
