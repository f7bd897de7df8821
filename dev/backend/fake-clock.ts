import type { Clock } from '@kinlatch/domain/time';

/** Sunday 10 January 2027, 09:20 in America/Chicago. */
export const FAKE_CLOCK_START = Date.parse('2027-01-10T15:20:00Z');

/** A clock that moves only when it is told to. */
export class FakeClock implements Clock {
  private instant = FAKE_CLOCK_START;

  now(): number {
    return this.instant;
  }

  setTime(instant: number): void {
    this.instant = instant;
  }

  advanceBy(durationMs: number): void {
    this.instant += durationMs;
  }
}
