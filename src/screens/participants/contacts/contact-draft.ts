import type { EmergencyContact } from '@kinlatch/domain/entities/contacts';
import { generateId } from '../../../utils/generate-id';

/** The empty fields that guardians and emergency contacts share, under a new id. */
export function createContactDraft(): Omit<EmergencyContact, 'priority'> {
  return { id: generateId(), name: '', phone: '', relation: '' };
}
