import { type Day, dayIn, type Instant, toInstant } from '@notebook/domain';
import { Subject, type Subscription } from 'rxjs';
import type { Clock, DataPorts, Live } from '../services/index.ts';
import { derive } from '../support/derive.ts';
import type { PhoneState } from './phone-state.ts';

const MINUTE_MS = 60_000;

/** A smaller difference may be no more than the reply's journey. */
const TOLERANCE_MS = 1000;

export class CorrectedClock implements Clock {
  /** Emits as each minute begins, and when the clock is corrected. */
  readonly ticks = new Subject<void>();
  readonly today: Live<Day>;
  /** The server's time as last heard since the start, or 0. It is never ahead, whatever has been done to the phone's. */
  heardMs = 0;
  private readonly device: DataPorts['device'];
  private readonly phone: PhoneState;
  private offsetMs: number;
  private timer: ReturnType<typeof setTimeout> | undefined;

  constructor(device: DataPorts['device'], phone: PhoneState, lifetime: Subscription) {
    this.device = device;
    this.phone = phone;
    this.offsetMs = phone.saved.value.clockOffsetMs;
    this.today = derive(lifetime, [this.ticks, phone.saved], () => this.currentDay());
    this.tick();
    lifetime.add(() => clearTimeout(this.timer));
  }

  nowMs = (): number => this.device.nowMs() + this.offsetMs;

  now = (): Instant => toInstant(this.nowMs());

  /** Exact, whereas `today` can lag by a minute after the phone wakes. */
  currentDay(): Day {
    return this.dayOf(this.nowMs());
  }

  dayOf(timeMs: number): Day {
    return dayIn(this.phone.saved.value.owner?.timeZone ?? this.device.timeZone(), timeMs);
  }

  /** Call it as soon as the reply is in. */
  correct(serverTime: Instant): void {
    this.heardMs = Date.parse(serverTime);
    const offsetMs = this.heardMs - this.device.nowMs();
    if (Math.abs(offsetMs - this.offsetMs) < TOLERANCE_MS) return;
    this.offsetMs = offsetMs;
    this.phone.save({ clockOffsetMs: offsetMs }).catch(console.error);
    this.tick();
  }

  /** A tick comes just after the minute, so that at midnight the server's day has turned too. */
  private tick(): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(() => this.tick(), MINUTE_MS - (this.nowMs() % MINUTE_MS) + TOLERANCE_MS);
    this.ticks.next();
  }
}
