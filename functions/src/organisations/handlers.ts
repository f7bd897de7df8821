import type { organisationContracts } from '@kinlatch/domain/contracts/organisations';
import type { HandlerTable } from '../actions/context';
import { createOrganisation } from './create-organisation';
import { deleteAccount } from './delete-account';
import { getServerTime } from './get-server-time';
import { updateOrganisation } from './update-organisation';
import { updateProfile } from './update-profile';

export const organisationHandlers: HandlerTable<typeof organisationContracts> = {
  createOrganisation,
  deleteAccount,
  getServerTime,
  updateOrganisation,
  updateProfile,
};
