import type { participantContracts } from '@kinlatch/domain/contracts/participants';
import type { HandlerTable } from '../actions/context';

export const participantHandlers: HandlerTable<typeof participantContracts> = {};
