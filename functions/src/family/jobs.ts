import type { JobTable } from '../jobs/scheduled-job';
import { sendArrivalReminders } from './send-arrival-reminders';

export const familyJobs: JobTable = {
  sendArrivalReminders: { intervalMinutes: 2, run: sendArrivalReminders },
};
