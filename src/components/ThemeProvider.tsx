import { useEffect, type ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useDevice } from '../hooks/useDevice';
import { ColorSchemeContext } from '../hooks/useTheme';
import { colorsByScheme } from '../libs/theme/colors';
import type { Appearance } from '../types/settings';
import { Column } from './Stack';

interface Props {
  appearance: Appearance;
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: Props) {
  const { systemUi } = useDevice();
  useEffect(() => {
    systemUi.setAppearance(appearance);
  }, [systemUi, appearance]);

  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const backgroundColor = colorsByScheme[scheme].background;
  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      <Column fill style={{ backgroundColor }}>
        {children}
      </Column>
    </ColorSchemeContext>
  );
}
