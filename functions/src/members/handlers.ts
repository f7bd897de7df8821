import type { memberContracts } from '@kinlatch/domain/contracts/members';
import type { HandlerTable } from '../actions/context';

export const memberHandlers: HandlerTable<typeof memberContracts> = {};
