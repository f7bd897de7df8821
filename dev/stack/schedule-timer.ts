import { MINUTE_MS } from '@kinlatch/domain/time';
import type { Dependencies } from '../../functions/src/dependencies';
import { scheduledJobs } from '../../functions/src/jobs/scheduled-jobs';

/** Stands in for Cloud Scheduler. */
export function startScheduleTimer(dependencies: Dependencies): void {
  for (const [name, job] of Object.entries(scheduledJobs)) {
    setInterval(
      () =>
        job
          .run(dependencies, dependencies.clock.now())
          .catch((error: unknown) => dependencies.logger.error(`job ${name} failed`, error)),
      job.intervalMinutes * MINUTE_MS,
    );
  }
}
