import type { notificationContracts } from '@kinlatch/domain/contracts/notifications';
import type { HandlerTable } from '../actions/context';
import { countAnnouncementRecipients } from './count-announcement-recipients';
import { registerDevice } from './register-device';
import { sendAnnouncement } from './send-announcement';

export const notificationHandlers: HandlerTable<typeof notificationContracts> = {
  countAnnouncementRecipients,
  registerDevice,
  sendAnnouncement,
};
