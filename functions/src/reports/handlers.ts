import type { reportContracts } from '@kinlatch/domain/contracts/reports';
import type { HandlerTable } from '../actions/context';

export const reportHandlers: HandlerTable<typeof reportContracts> = {};
