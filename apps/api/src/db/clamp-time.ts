const EPOCH = '1970-01-01T00:00:00.000Z';

/** Brings a Day or an Instant from a phone's clock between the epoch and `latest`, which has the same form. */
export function clampTime(time: string, latest: string): string {
  const earliest = EPOCH.slice(0, latest.length);
  if (time < earliest) return earliest;
  return time < latest ? time : latest;
}
