import type { JobTable } from '../jobs/scheduled-job';
import { applyRetention } from './apply-retention';

export const reportJobs: JobTable = {
  applyRetention: { intervalMinutes: 12 * 60, run: applyRetention },
};
