import { dayIn, type Instant } from '@notebook/domain';
import { useStanding, useToday } from '../../data/index.ts';
import { useFormatDay } from '../../i18n/index.ts';
import { usePorts } from '../../ports/context.ts';

/** Names the day on which something happened, in the account's time zone. */
export function useFormatInstant(): (instant: Instant) => string {
  const { device } = usePorts();
  const timeZone = useStanding().account?.user.timeZone ?? device.timeZone();
  const formatDay = useFormatDay();
  const today = useToday();
  return (instant) => formatDay(dayIn(timeZone, Date.parse(instant)), today);
}
