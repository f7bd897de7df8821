import type { familyContracts } from '@kinlatch/domain/contracts/family';
import type { HandlerTable } from '../actions/context';
import { getFamilyPhoto } from './get-family-photo';
import { getPickupContacts } from './get-pickup-contacts';
import { getPickupPasses } from './get-pickup-passes';
import { regeneratePickupCodes } from './regenerate-pickup-codes';
import { removePickupContact } from './remove-pickup-contact';
import { reportArrival } from './report-arrival';
import { savePickupContact } from './save-pickup-contact';
import { sharePickupPass } from './share-pickup-pass';
import { showDeskPass } from './show-desk-pass';

export const familyHandlers: HandlerTable<typeof familyContracts> = {
  getFamilyPhoto,
  getPickupContacts,
  getPickupPasses,
  regeneratePickupCodes,
  removePickupContact,
  reportArrival,
  savePickupContact,
  sharePickupPass,
  showDeskPass,
};
