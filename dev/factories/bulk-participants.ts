import { buildParticipant, type Participant } from '@kinlatch/domain/entities/participant';
import { type Tenant, writeDocuments } from './organisations';

/** Stores `count` participants without contact records, each with a different guardian user id. */
export async function createBulkParticipants(org: Tenant, count: number): Promise<Participant[]> {
  const participants = Array.from({ length: count }, (_, index) =>
    buildParticipant({
      id: `participant-${index}`,
      orgId: org.orgId,
      firstName: 'Child',
      lastName: String(index),
      birthDate: '2021-05-04',
      guardianUserIds: [`guardian-${index}`],
      createdAt: org.dependencies.clock.now(),
    }),
  );
  await writeDocuments(org, 'participants', participants);
  return participants;
}
