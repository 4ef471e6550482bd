import type { Colors } from '@/constants/theme';

export function setPageTitle(title: string): void {
  document.title = title;
}

export function setPageLook(look: { colors: Colors; isDark: boolean; language: string }): void {
  const root = document.documentElement;
  root.lang = look.language;
  root.style.colorScheme = look.isDark ? 'dark' : 'light';
  root.style.backgroundColor = look.colors.page;
}
