import { createContext, type ReactNode, use, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { createTheme, type Theme, type ThemeOptions } from './theme';

type ColorMode = 'system' | 'light' | 'dark';

interface Props {
  layout: Omit<ThemeOptions, 'isDark'> & { colorMode: ColorMode };
  children: ReactNode;
}

const ThemeContext = createContext<Theme | undefined>(undefined);

export function ThemeProvider({ layout: { hue, colorMode, font, textSize }, children }: Props) {
  const systemMode = useColorScheme();
  const isDark = (colorMode === 'system' ? systemMode : colorMode) === 'dark';
  const theme = useMemo(
    () => createTheme({ hue, isDark, font, textSize }),
    [hue, isDark, font, textSize],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeProvider');
  return theme;
}
