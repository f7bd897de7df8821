import type { JobTable } from '../jobs/scheduled-job';

export const pickupJobs: JobTable = {};
