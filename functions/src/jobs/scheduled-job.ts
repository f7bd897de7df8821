import type { Dependencies } from '../dependencies';

export interface ScheduledJob {
  intervalMinutes: number;
  /** Idempotent: a schedule can repeat and overlap. */
  run: (dependencies: Dependencies, now: number) => Promise<void>;
}

export type JobTable = Record<string, ScheduledJob>;
