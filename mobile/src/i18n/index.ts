import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import * as areas from './en';

/** `sentences` is keyed by the English text itself, so English needs no entries in it. */
const sentences: Record<string, string> = {};
const en = { ...areas, sentences };

declare module 'i18next' {
  interface CustomTypeOptions {
    defaultNS: 'common';
    resources: typeof en;
  }
}

/** For code outside components. Components call `useTranslation(area)`. */
export const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  defaultNS: 'common',
  resources: { en },
  initAsync: false,
  interpolation: { escapeValue: false },
});

/** Translates a sentence that the domain or the server wrote, such as a field's error. */
export const translateSentence = (sentence: string): string =>
  i18n.t(sentence, {
    ns: 'sentences',
    keySeparator: false,
    nsSeparator: false,
    skipInterpolation: true,
  });

export { useTranslation } from 'react-i18next';
