import type { volunteerContracts } from '@kinlatch/domain/contracts/volunteers';
import type { HandlerTable } from '../actions/context';

export const volunteerHandlers: HandlerTable<typeof volunteerContracts> = {};
