import type { notificationContracts } from '@kinlatch/domain/contracts/notifications';
import type { HandlerTable } from '../actions/context';

export const notificationHandlers: HandlerTable<typeof notificationContracts> = {};
