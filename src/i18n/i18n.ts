import {createInstance} from 'i18next';
import {initReactI18next} from 'react-i18next';
import {en} from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

export const i18n = createInstance();

i18n.use(initReactI18next).init({
  resources: {en},
  lng: 'en',
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text, never HTML.
  interpolation: {escapeValue: false},
  saveMissing: true,
  missingKeyHandler: (_languages, namespace, key) =>
    console.error(`Missing translation for key ${namespace}:${key}`),
});
