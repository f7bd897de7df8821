import type { participantContracts } from '@kinlatch/domain/contracts/participants';
import type { HandlerTable } from '../actions/context';
import { archiveParticipant } from './archive-participant';
import { getMedicalNotes } from './get-medical-notes';
import { getParticipantContacts } from './get-participant-contacts';
import { getRosterCollection } from './get-roster-collection';
import { removeEmergencyContact } from './remove-emergency-contact';
import { removeGuardian } from './remove-guardian';
import { restoreParticipant } from './restore-participant';
import { saveEmergencyContact } from './save-emergency-contact';
import { saveGuardian } from './save-guardian';
import { saveParticipant } from './save-participant';
import { updateCareDetails } from './update-care-details';

export const participantHandlers: HandlerTable<typeof participantContracts> = {
  archiveParticipant,
  getMedicalNotes,
  getParticipantContacts,
  getRosterCollection,
  removeEmergencyContact,
  removeGuardian,
  restoreParticipant,
  saveEmergencyContact,
  saveGuardian,
  saveParticipant,
  updateCareDetails,
};
