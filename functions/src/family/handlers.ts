import type { familyContracts } from '@kinlatch/domain/contracts/family';
import type { HandlerTable } from '../actions/context';

export const familyHandlers: HandlerTable<typeof familyContracts> = {};
