import type { Language } from '@notebook/domain';
import { createInstance } from 'i18next';
import { useTranslation } from 'react-i18next';

export const i18n = createInstance();
void i18n.init({
  lng: 'zh',
  fallbackLng: false,
  resources: {},
  initAsync: false,
  keySeparator: false,
  interpolation: { escapeValue: false },
});

/** The first of the phone's languages that the app speaks, or English. */
export function languageFor(tags: readonly string[]): Language {
  return tags
    .find((tag) => /^(zh|en)\b/i.test(tag))
    ?.toLowerCase()
    .startsWith('zh')
    ? 'zh'
    : 'en';
}

export function useLanguage(): Language {
  return useTranslation(undefined, { i18n, useSuspense: false }).i18n.language as Language;
}

/** English may add a singular beside a key, as `key_one`. */
type Key<English> = Exclude<keyof English & string, `${string}_one`>;
export type Translate<Name extends string> = (key: Name, values?: Record<string, string | number>) => string;

/** Registers a feature's words and returns its hook. A key missing from either language is a type error. */
export function defineStrings<English extends Record<string, string>>(
  namespace: string,
  strings: { en: English; zh: Record<Key<English>, string> },
): () => Translate<Key<English>> {
  for (const [language, bundle] of Object.entries(strings)) i18n.addResourceBundle(language, namespace, bundle);
  return function useStrings() {
    return useTranslation(namespace, { i18n, useSuspense: false }).t as Translate<string>;
  };
}
