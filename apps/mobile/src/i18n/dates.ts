import { type Day, daysBetween, type Language } from '@notebook/domain';
import { useCallback } from 'react';
import { defineStrings, useLanguage } from './i18n.ts';

const useStrings = defineStrings('dates', {
  en: { '-1': 'Yesterday', '0': 'Today', '1': 'Tomorrow' },
  zh: { '-1': '昨天', '0': '今天', '1': '明天' },
});

const formats = new Map<string, Intl.DateTimeFormat>();

/** A format is slow to make, so there is one of each, made when it is first needed. */
function formatOf(language: Language, year: 'numeric' | undefined): Intl.DateTimeFormat {
  const key = `${language} ${year}`;
  if (!formats.has(key))
    formats.set(key, new Intl.DateTimeFormat(language, { timeZone: 'UTC', year, month: 'short', day: 'numeric' }));
  return formats.get(key)!;
}

/** "Today", "Mar 4", or with the year when it is not this one. */
export function useFormatDay(): (day: Day, today: Day) => string {
  const language = useLanguage();
  const t = useStrings();
  return useCallback(
    (day, today) => {
      const offset = String(daysBetween(today, day));
      if (offset === '-1' || offset === '0' || offset === '1') return t(offset);
      return formatOf(language, day.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric').format(Date.parse(day));
    },
    [language, t],
  );
}
