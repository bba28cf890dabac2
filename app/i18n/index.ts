// Hermes has no Intl.PluralRules, which i18next needs to pick plural forms.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { resources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: typeof resources.en;
    strictKeyChecks: true;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: false,
  initAsync: false,
  // Messages are rendered as text. Values that users type must not be escaped or expanded.
  interpolation: { escapeValue: false, skipOnVariables: true },
});

i18n.services.formatter?.add('chineseDigit', (digit: number) =>
  '〇一二三四五六七八九'.charAt(digit),
);
