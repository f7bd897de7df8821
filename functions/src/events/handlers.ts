import type { eventContracts } from '@kinlatch/domain/contracts/events';
import type { HandlerTable } from '../actions/context';
import { cancelEvent } from './cancel-event';
import { saveEvent } from './save-event';

export const eventHandlers: HandlerTable<typeof eventContracts> = { saveEvent, cancelEvent };
