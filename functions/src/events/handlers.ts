import type { eventContracts } from '@kinlatch/domain/contracts/events';
import type { HandlerTable } from '../actions/context';

export const eventHandlers: HandlerTable<typeof eventContracts> = {};
