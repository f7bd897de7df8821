import type { Dependencies } from '../dependencies';
import { processDocuments } from '../jobs/process-documents';
import type { JobTable } from '../jobs/scheduled-job';
import { sendAnnouncementBatches } from './announcement-batches';
import { deliverNotification } from './deliver-notification';

/** Also makes the first attempt for a notification whose trigger event was lost. */
function retryDeliveries(dependencies: Dependencies, now: number): Promise<void> {
  return processDocuments(
    dependencies,
    'notifications',
    { where: [['nextDeliveryAt', '<=', now]], orderBy: [['nextDeliveryAt', 'asc']] },
    notification => deliverNotification(dependencies, notification),
  );
}

export const notificationJobs = {
  retryDeliveries: { intervalMinutes: 1, run: retryDeliveries },
  sendAnnouncementBatches: { intervalMinutes: 1, run: sendAnnouncementBatches },
} satisfies JobTable;
