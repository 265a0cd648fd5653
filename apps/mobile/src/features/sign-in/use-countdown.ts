import { useEffect, useState } from 'react';
import { usePorts } from '../../ports/context.ts';

/** Counts against the clock, since timers stop while the user is away reading the message. */
export function useCountdown(): [secondsLeft: number, start: (seconds: number) => void] {
  const { device } = usePorts();
  const [{ endMs, nowMs }, setTimes] = useState({ endMs: 0, nowMs: 0 });
  useEffect(() => {
    if (nowMs >= endMs) return;
    const timer = setTimeout(() => setTimes({ endMs, nowMs: device.nowMs() }), 1000);
    return () => clearTimeout(timer);
  }, [device, endMs, nowMs]);

  function start(seconds: number): void {
    const startMs = device.nowMs();
    setTimes({ endMs: startMs + seconds * 1000, nowMs: startMs });
  }
  return [Math.max(0, Math.ceil((endMs - nowMs) / 1000)), start];
}
