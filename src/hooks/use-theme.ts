import { createContext, use } from 'react';
import { useColorScheme } from 'react-native';

import { type Colors, type ThemeName, themes } from '@/constants/theme';
import { useSettings } from '@/lib/settings-store';
import { useSystemPreferences } from '@/lib/system-preferences';

export type Theme = { name: ThemeName; isDark: boolean; colors: Colors };

export const ThemeContext = createContext<ThemeName>('light');

/** The rider's choice, or else what the system asks for. */
export function useChosenTheme(): ThemeName {
  const choice = useSettings((settings) => settings.theme);
  const scheme = useColorScheme();
  const moreContrast = useSystemPreferences((preferences) => preferences.moreContrast);
  if (choice !== 'system') return choice;
  if (scheme === 'dark') return 'dark';
  return moreContrast ? 'contrast' : 'light';
}

export function useTheme(): Theme {
  const name = use(ThemeContext);
  return { name, isDark: name === 'dark', colors: themes[name] };
}
