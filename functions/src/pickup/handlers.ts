import type { pickupContracts } from '@kinlatch/domain/contracts/pickup';
import type { HandlerTable } from '../actions/context';

export const pickupHandlers: HandlerTable<typeof pickupContracts> = {};
