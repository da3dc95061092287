import { createContext, useContext } from 'react';

import { THEMES, type Theme } from '../styles/theme';

export const ThemeScope = createContext<Theme>(THEMES.light);

export const useTheme = (): Theme => useContext(ThemeScope);
