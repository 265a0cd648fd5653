import type { Day, Instant } from './primitives.ts';

export const DAY_MS = 86_400_000;

export function toInstant(timeMs: number): Instant {
  return new Date(timeMs).toISOString();
}

const MINUTE_MS = 60_000;

/** Phones also report zones such as `GMT+08:00`, and may not know an account's. There the device's own stands in. */
function calendarOf(timeZone: string): (timeMs: number) => Day {
  const dayAt = (timeMs: number, minutesEast: number): Day => toInstant(timeMs + minutesEast * MINUTE_MS).slice(0, 10);
  const [, sign, hours, minutes = 0] = /^(?:GMT|UTC)?([+-])(\d\d?):?(\d\d)?$/.exec(timeZone) ?? [];
  if (sign) return (timeMs) => dayAt(timeMs, Number(`${sign}1`) * (Number(hours) * 60 + Number(minutes)));
  try {
    const format = new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
    return (timeMs) => {
      const [month, day, year] = format.format(timeMs).split('/');
      return `${year}-${month}-${day}`;
    };
  } catch {
    return (timeMs) => dayAt(timeMs, -new Date(timeMs).getTimezoneOffset());
  }
}

const calendars = new Map<string, (timeMs: number) => Day>();

export function dayIn(timeZone: string, timeMs: number): Day {
  if (!calendars.has(timeZone)) calendars.set(timeZone, calendarOf(timeZone));
  return calendars.get(timeZone)!(timeMs);
}

export function addDays(day: Day, days: number): Day {
  return toInstant(Date.parse(day) + days * DAY_MS).slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}
