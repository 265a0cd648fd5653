import type { Language } from '@notebook/domain';
import { createInstance } from 'i18next';
import { useSyncExternalStore } from 'react';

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

function watchLanguage(onChange: () => void): () => void {
  i18n.on('languageChanged', onChange);
  return () => i18n.off('languageChanged', onChange);
}

const currentLanguage = (): Language => i18n.language as Language;

export function useLanguage(): Language {
  return useSyncExternalStore(watchLanguage, currentLanguage);
}

/** English may add a singular beside a key, as `key_one`. */
type Key<English> = Exclude<keyof English & string, `${string}_one`>;
export type Translate<Name extends string> = (key: Name, values?: Record<string, string | number>) => string;

/** Words that take no values are looked up once, since lists ask for the same ones in every row. */
function translator(language: Language, namespace: string, words: object): Translate<string> {
  i18n.addResourceBundle(language, namespace, words);
  const t = i18n.getFixedT(language, namespace);
  const plain = new Map<string, string>();
  return (key, values) => {
    if (values) return t(key, values);
    if (!plain.has(key)) plain.set(key, t(key));
    return plain.get(key)!;
  };
}

/** Registers a feature's words and returns its hook. A key missing from either language is a type error. */
export function defineStrings<English extends Record<string, string>>(
  namespace: string,
  strings: { en: English; zh: Record<Key<English>, string> },
): () => Translate<Key<English>> {
  const translators: Partial<Record<Language, Translate<string>>> = {};
  return function useStrings() {
    const language = useLanguage();
    translators[language] ??= translator(language, namespace, strings[language]);
    return translators[language];
  };
}
