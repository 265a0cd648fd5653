import type { Day, Instant } from './primitives.ts';

export const DAY_MS = 86_400_000;

export function toInstant(timeMs: number): Instant {
  return new Date(timeMs).toISOString();
}

const dayFormats = new Map<string, Intl.DateTimeFormat>();

export function dayIn(timeZone: string, timeMs: number): Day {
  let format = dayFormats.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
    dayFormats.set(timeZone, format);
  }
  const [month, day, year] = format.format(timeMs).split('/');
  return `${year}-${month}-${day}`;
}

export function addDays(day: Day, days: number): Day {
  return toInstant(Date.parse(day) + days * DAY_MS).slice(0, 10);
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function isTimeZone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}
