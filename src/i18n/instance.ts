import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { resources } from '../locales';
import { frenchSpacingPostProcessor } from './frenchSpacing';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof resources.fr;
  }
}

export const i18n = createInstance();

i18n
  .use(initReactI18next)
  .use(frenchSpacingPostProcessor)
  .init({
    resources,
    lng: 'fr',
    fallbackLng: 'fr',
    ns: Object.keys(resources.fr),
    defaultNS: 'common',
    initAsync: false,
    postProcess: frenchSpacingPostProcessor.name,
    // Native text views do not interpret markup.
    interpolation: { escapeValue: false },
  });
