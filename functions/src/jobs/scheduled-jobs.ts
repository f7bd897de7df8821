import { eventJobs } from '../events/jobs';
import { familyJobs } from '../family/jobs';
import { notificationJobs } from '../notifications/jobs';
import { pickupJobs } from '../pickup/jobs';
import { reportJobs } from '../reports/jobs';
import { volunteerJobs } from '../volunteers/jobs';
import type { JobTable } from './scheduled-job';

export const scheduledJobs: JobTable = {
  ...eventJobs,
  ...familyJobs,
  ...notificationJobs,
  ...pickupJobs,
  ...reportJobs,
  ...volunteerJobs,
};
