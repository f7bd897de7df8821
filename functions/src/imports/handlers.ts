import type { importContracts } from '@kinlatch/domain/contracts/imports';
import type { HandlerTable } from '../actions/context';

export const importHandlers: HandlerTable<typeof importContracts> = {};
