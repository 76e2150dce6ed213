// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';

import { authenticator } from './en/authenticator';
import { common } from './en/common';
import { health } from './en/health';
import { managed } from './en/managed';
import { safe } from './en/safe';
import { scanner } from './en/scanner';

const en = { authenticator, common, health, managed, safe, scanner };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // Strings become React Native text, never markup.
  interpolation: { escapeValue: false },
});
i18n.services.formatter?.add('lowercase', (value: string) => value.toLowerCase());
