import {createContext, useContext} from 'react';
import {type Colors, DARK_COLORS, LIGHT_COLORS} from './colors';

interface Theme {
  colors: Colors;
  isDark: boolean;
}

export const LIGHT_THEME: Theme = {colors: LIGHT_COLORS, isDark: false};
export const DARK_THEME: Theme = {colors: DARK_COLORS, isDark: true};

export const ThemeContext = createContext(LIGHT_THEME);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
