import type { pickupContracts } from '@kinlatch/domain/contracts/pickup';
import type { HandlerTable } from '../actions/context';
import { approveOverride } from './approve-override';
import { cancelOverride } from './cancel-override';
import { declineOverride } from './decline-override';
import { overrideRelease } from './override-release';
import { releaseParticipants } from './release-participants';
import { removeRestriction } from './remove-restriction';
import { requestOverride } from './request-override';
import { saveRestriction } from './save-restriction';
import { verifyPickup } from './verify-pickup';

export const pickupHandlers: HandlerTable<typeof pickupContracts> = {
  verifyPickup,
  releaseParticipants,
  overrideRelease,
  requestOverride,
  approveOverride,
  declineOverride,
  cancelOverride,
  saveRestriction,
  removeRestriction,
};
