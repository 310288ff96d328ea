import { createContext, useContext } from 'react';
import { colorsByScheme, type ColorScheme } from '../libs/theme/colors';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme() {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, colors: colorsByScheme[scheme] };
}
