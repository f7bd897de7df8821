import type { groupContracts } from '@kinlatch/domain/contracts/groups';
import type { HandlerTable } from '../actions/context';
import { deleteGroup } from './delete-group';
import { saveGroup } from './save-group';

export const groupHandlers: HandlerTable<typeof groupContracts> = { deleteGroup, saveGroup };
