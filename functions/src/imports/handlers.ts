import type { importContracts } from '@kinlatch/domain/contracts/imports';
import type { HandlerTable } from '../actions/context';
import { importParticipants } from './import-participants';
import { previewImport } from './preview-import';

export const importHandlers: HandlerTable<typeof importContracts> = {
  importParticipants,
  previewImport,
};
