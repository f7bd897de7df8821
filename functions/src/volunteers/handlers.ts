import type { volunteerContracts } from '@kinlatch/domain/contracts/volunteers';
import type { HandlerTable } from '../actions/context';
import { assignDuties } from './assign-duties';
import { copyDuties } from './copy-duties';
import { declineDuty } from './decline-duty';
import { deleteDuty } from './delete-duty';
import { deleteTeam } from './delete-team';
import { saveBackgroundCheck } from './save-background-check';
import { saveDuty } from './save-duty';
import { saveTeam } from './save-team';
import { takeDuty } from './take-duty';
import { removeUnavailablePeriod, saveUnavailablePeriod } from './unavailable-periods';
import { updateDutyStatus } from './update-duty-status';

export const volunteerHandlers: HandlerTable<typeof volunteerContracts> = {
  saveTeam,
  deleteTeam,
  saveDuty,
  deleteDuty,
  assignDuties,
  copyDuties,
  updateDutyStatus,
  declineDuty,
  takeDuty,
  saveUnavailablePeriod,
  removeUnavailablePeriod,
  saveBackgroundCheck,
};
