import { vars } from 'nativewind';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { type ThemeName, themes } from '@/constants/theme';
import { ThemeContext } from '@/hooks/use-theme';

export type ThemeScopeProps = { name: ThemeName; children: ReactNode };

/** Gives a theme's colours to the hooks and the classes inside it. */
export function ThemeScope({ name, children }: ThemeScopeProps): ReactElement {
  return (
    <ThemeContext value={name}>
      <View className="flex-1" style={vars(themes[name])}>
        {children}
      </View>
    </ThemeContext>
  );
}
