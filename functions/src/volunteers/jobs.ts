import type { JobTable } from '../jobs/scheduled-job';
import { sendDutyReminders } from './send-duty-reminders';

export const volunteerJobs: JobTable = {
  sendDutyReminders: { intervalMinutes: 15, run: sendDutyReminders },
};
