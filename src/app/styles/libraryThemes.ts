import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { MD3DarkTheme, MD3LightTheme, configureFonts, type MD3Theme } from 'react-native-paper';

import type { Theme } from './theme';
import { FONTS } from './type';

// eslint-disable-next-line no-restricted-syntax -- Undoes the weights that the libraries set.
const plainFont = (fontFamily: string) => ({ fontFamily, fontWeight: 'normal' as const });

export const toPaperTheme = (theme: Theme): MD3Theme => {
  const base = theme.scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const { ground } = theme;

  return {
    ...base,
    fonts: configureFonts({ config: { ...plainFont(FONTS.regular), letterSpacing: 0 } }),
    colors: {
      ...base.colors,
      primary: theme.accent,
      onPrimary: theme.onFill,
      secondaryContainer: theme.raised,
      onSecondaryContainer: theme.text,
      background: ground,
      onBackground: theme.text,
      surface: ground,
      onSurface: theme.text,
      surfaceVariant: theme.soft,
      onSurfaceVariant: theme.muted,
      surfaceDisabled: theme.soft,
      onSurfaceDisabled: theme.muted,
      inverseSurface: theme.text,
      inverseOnSurface: ground,
      outline: theme.line,
      outlineVariant: theme.line,
      error: theme.danger,
      backdrop: theme.scrim,
      shadow: theme.clear,
      elevation: {
        level0: theme.clear,
        level1: ground,
        level2: ground,
        level3: ground,
        level4: ground,
        level5: ground,
      },
    },
  };
};

export const toNavigationTheme = (theme: Theme): NavigationTheme => ({
  dark: theme.scheme === 'dark',
  colors: {
    ...DefaultTheme.colors,
    primary: theme.accent,
    background: theme.ground,
    card: theme.ground,
    text: theme.text,
    border: theme.line,
  },
  fonts: {
    regular: plainFont(FONTS.regular),
    medium: plainFont(FONTS.regular),
    bold: plainFont(FONTS.semibold),
    heavy: plainFont(FONTS.bold),
  },
});
