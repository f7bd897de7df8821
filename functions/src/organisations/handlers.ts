import type { organisationContracts } from '@kinlatch/domain/contracts/organisations';
import type { HandlerTable } from '../actions/context';
import { createOrganisation } from './create-organisation';
import { getServerTime } from './get-server-time';

export const organisationHandlers: HandlerTable<typeof organisationContracts> = {
  createOrganisation,
  getServerTime,
};
