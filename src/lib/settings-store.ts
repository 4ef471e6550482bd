import AsyncStorage from '@react-native-async-storage/async-storage';
import { type Language, LANGUAGES } from '@rideshare/rules';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const THEME_CHOICES = ['system', 'light', 'dark', 'contrast'] as const;
export type ThemeChoice = (typeof THEME_CHOICES)[number];

export const TEXT_SCALES = [1, 1.25, 1.5, 2] as const;
export type TextScale = (typeof TEXT_SCALES)[number];

export const NOTICE_TOGGLES = [
  'dispatched',
  'arriving',
  'delayed',
  'cancelled',
  'reminder',
] as const;
export type NoticeToggle = (typeof NOTICE_TOGGLES)[number];

export type Settings = {
  language: Language;
  theme: ThemeChoice;
  textScale: TextScale;
  hideMaps: boolean;
  notices: Record<NoticeToggle, boolean>;
};

type SettingsStore = Settings & { update: (patch: Partial<Settings>) => void };

function deviceLanguage(): Language {
  const preferred = getLocales().flatMap(({ languageCode }) =>
    LANGUAGES.filter((language) => language === languageCode),
  );
  return preferred[0] ?? 'en';
}

/** Choices that belong to the device, and so outlast signing out. */
export const useSettings = create<SettingsStore>()(
  persist(
    (set) => ({
      language: deviceLanguage(),
      theme: 'system',
      textScale: 1,
      hideMaps: false,
      notices: { dispatched: true, arriving: true, delayed: true, cancelled: true, reminder: true },
      update: (patch) => set(patch),
    }),
    { name: 'settings', storage: createJSONStorage(() => AsyncStorage), skipHydration: true },
  ),
);

/** Settles even when the stored settings are unreadable, leaving the defaults. */
export async function restoreSettings(): Promise<void> {
  await useSettings.persist.rehydrate();
}

// Without this, a second tab would keep the old text size, and save it back over the new one.
if (Platform.OS === 'web') {
  window.addEventListener('storage', ({ key }) => {
    if (key === useSettings.persist.getOptions().name) void restoreSettings();
  });
}
