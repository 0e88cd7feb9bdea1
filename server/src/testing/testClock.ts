import type { Clock } from '../clock';

/** Stands still at a given time, or with none follows real time. Either way a test can move it forward. */
export class TestClock implements Clock {
  private offset = 0;
  private readonly alarms = new Set<{ time: number; wake: () => void; timer?: NodeJS.Timeout }>();

  constructor(private readonly frozenAt?: string) {}

  now() {
    return (this.frozenAt ? Date.parse(this.frozenAt) : Date.now()) + this.offset;
  }

  wakeAt(time: number, wake: () => void) {
    const isDue = time <= this.now();
    const timer =
      isDue || !this.frozenAt ? setTimeout(wake, Math.min(Math.max(time - this.now(), 0), 60_000)) : undefined;
    const alarm = { time, wake, timer };
    this.alarms.add(alarm);
    return () => {
      clearTimeout(timer);
      this.alarms.delete(alarm);
    };
  }

  advance(ms: number) {
    this.offset += ms;
    for (const alarm of [...this.alarms]) if (alarm.time <= this.now() || !this.frozenAt) alarm.wake();
  }

  set(time: string) {
    this.advance(Date.parse(time) - this.now());
  }
}
