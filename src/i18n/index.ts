// Hermes has no Intl.PluralRules, which i18next needs for the _one and _other keys.
import 'intl-pluralrules';

import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';

import { englishResources } from './resources';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof englishResources;
  }
}

void i18next.use(initReactI18next).init({
  lng: 'en',
  resources: { en: englishResources },
  defaultNS: 'common',
  initAsync: false,
  // Values are rendered as native text, never as HTML.
  interpolation: { escapeValue: false },
});

export { i18next };
