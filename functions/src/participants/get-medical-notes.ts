import type { ActionOutput, ParsedInput } from '@kinlatch/domain/actions';
import { getFullName } from '@kinlatch/domain/entities/participant';
import type { ActionContext } from '../actions/context';
import { recordAudit } from '../audit/record-audit';
import { getAccessibleParticipant } from '../contacts/participant-access';
import { readMedicalNotes } from './medical-notes';

export async function getMedicalNotes(
  context: ActionContext,
  { participantId }: ParsedInput<'getMedicalNotes'>,
): Promise<ActionOutput<'getMedicalNotes'>> {
  const { participant } = await getAccessibleParticipant(context, participantId, [
    'admin',
    'guardian',
  ]);
  recordAudit(context, {
    entityType: 'medicalNotes',
    entityId: participantId,
    entityName: getFullName(participant),
    participantIds: [participantId],
  });
  return { medicalNotes: await readMedicalNotes(context, participantId) };
}
