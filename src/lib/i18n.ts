import './plural-rules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { resources } from '@/locales';

import { useSettings } from './settings-store';

declare module 'i18next' {
  // Only an interface merges with the library's own declaration.
  interface CustomTypeOptions {
    resources: (typeof resources)['en'];
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: useSettings.getState().language,
  fallbackLng: 'en',
  initAsync: false,
  // Strings are only ever rendered as text, and a rider's own text is never read as a template.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

useSettings.subscribe(({ language }) => {
  if (language !== i18n.language) void i18n.changeLanguage(language);
});
