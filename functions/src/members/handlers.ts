import type { memberContracts } from '@kinlatch/domain/contracts/members';
import type { HandlerTable } from '../actions/context';
import { acceptInvitation } from './accept-invitation';
import { getMembers } from './get-members';
import { inviteMember } from './invite-member';
import { declineInvitation, withdrawInvitation } from './remove-invitation';
import { resendInvitation } from './resend-invitation';
import { updateMembership } from './update-membership';

export const memberHandlers: HandlerTable<typeof memberContracts> = {
  getMembers,
  inviteMember,
  resendInvitation,
  withdrawInvitation,
  acceptInvitation,
  declineInvitation,
  updateMembership,
};
