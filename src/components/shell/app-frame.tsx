import '@/lib/i18n';

import { type ReactElement, type ReactNode, useEffect } from 'react';

import { ThemeScope } from '@/components/ui/theme-scope';
import { themes } from '@/constants/theme';
import { useChosenTheme } from '@/hooks/use-theme';
import { setPageLook } from '@/lib/page';
import { useSettings } from '@/lib/settings-store';

import { GestureRoot } from './gesture-root';

/** The rider's theme and language, around the app or around the error screen that replaces it. */
export function AppFrame({ children }: { children: ReactNode }): ReactElement {
  const name = useChosenTheme();
  const language = useSettings((settings) => settings.language);

  useEffect(() => {
    setPageLook({ colors: themes[name], isDark: name === 'dark', language });
  }, [name, language]);

  return (
    <GestureRoot>
      <ThemeScope name={name}>{children}</ThemeScope>
    </GestureRoot>
  );
}
