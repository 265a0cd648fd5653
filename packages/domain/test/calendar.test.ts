import { expect, test } from 'vitest';
import { dayIn, timeZoneSchema } from '../src/index.ts';

test.each([
  ['Asia/Shanghai', '2030-01-01T16:00Z'],
  ['GMT+08:00', '2030-01-01T16:00Z'],
  ['GMT+8', '2030-01-01T16:00Z'],
  ['UTC+0530', '2030-01-01T18:30Z'],
  ['-03:30', '2030-01-02T03:30Z'],
  ['Etc/GMT-8', '2030-01-01T16:00Z'],
  ['Mars/Olympus', '2030-01-02T00:00'],
])('%s is taken as a zone whose day turns at %s', (zone, midnight) => {
  const days = [-1, 0].map((ms) => dayIn(timeZoneSchema.parse(zone), Date.parse(midnight) + ms));
  expect(days).toEqual(['2030-01-01', '2030-01-02']);
});
