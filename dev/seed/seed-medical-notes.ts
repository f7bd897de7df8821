import { writeMedicalNotes } from '../../functions/src/participants/medical-notes';
import { runInOrganisation } from '../factories/organisations';
import type { DemoChurch } from './seed-church';

const NOTES_BY_FIRST_NAME: Record<string, string> = {
  Mia: 'Carries an adrenaline auto-injector in the front pocket of her backpack.\nAfter any swelling or trouble breathing, use it, call 911, then call Ana.',
  Luca: 'Swells badly after a sting. His antihistamine is in the first aid box.',
  Owen: 'Brings his own oat milk for snack time.',
};

export function seedMedicalNotes(church: DemoChurch): Promise<void> {
  const { userId, displayName } = church.admin;
  return runInOrganisation(church, async context => {
    const adminContext = { ...context, action: 'saveParticipant', userId, actorName: displayName };
    await Promise.all(
      church.participants.map(({ id, firstName }) =>
        writeMedicalNotes(adminContext, id, NOTES_BY_FIRST_NAME[firstName] ?? ''),
      ),
    );
  });
}
