import { type Day, daysBetween } from '@notebook/domain';
import { useMemo } from 'react';
import { defineStrings, useLanguage } from './i18n.ts';

const useStrings = defineStrings('dates', {
  en: { '-1': 'Yesterday', '0': 'Today', '1': 'Tomorrow' },
  zh: { '-1': '昨天', '0': '今天', '1': '明天' },
});

/** "Today", "Mar 4", or with the year when it is not this one. */
export function useFormatDay(): (day: Day, today: Day) => string {
  const language = useLanguage();
  const t = useStrings();
  return useMemo(() => {
    const options = { timeZone: 'UTC', month: 'short', day: 'numeric' } as const;
    const thisYear = new Intl.DateTimeFormat(language, options);
    const otherYear = new Intl.DateTimeFormat(language, { ...options, year: 'numeric' });
    return (day, today) => {
      const offset = String(daysBetween(today, day));
      if (offset === '-1' || offset === '0' || offset === '1') return t(offset);
      return (day.slice(0, 4) === today.slice(0, 4) ? thisYear : otherYear).format(Date.parse(day));
    };
  }, [language, t]);
}
