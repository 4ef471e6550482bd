import * as SystemUI from 'expo-system-ui';

import type { Colors } from '@/constants/theme';

/** Only a browser has a title to set. */
export function setPageTitle(_title: string): void {}

/** Styles what lies behind the app, which shows during rotation and overscroll. */
export function setPageLook(look: { colors: Colors; isDark: boolean; language: string }): void {
  void SystemUI.setBackgroundColorAsync(look.colors.page);
}
