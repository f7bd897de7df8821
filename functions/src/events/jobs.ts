import type { JobTable } from '../jobs/scheduled-job';

export const eventJobs: JobTable = {};
