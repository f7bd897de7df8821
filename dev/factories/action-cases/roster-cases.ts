import { randomUUID } from 'node:crypto';
import type { ActionInput } from '@kinlatch/domain/actions';
import type { groupContracts } from '@kinlatch/domain/contracts/groups';
import type { importContracts } from '@kinlatch/domain/contracts/imports';
import type { participantContracts } from '@kinlatch/domain/contracts/participants';
import { buildImportChunks } from '@kinlatch/domain/rules/roster-import';
import type { GuardianInput } from '@kinlatch/domain/schemas/participants';
import { generateEmail, generateName, generatePhone } from '../organisations';
import { buildEmergencyContact, createGroup } from '../roster';
import { buildRosterCsv, encodeFile } from '../roster-files';
import { CASE_MEDICAL_NOTES, CASE_PHOTO, type CaseTable, requireValue } from './case-fixture';

const CARE_DETAILS = {
  photo: CASE_PHOTO,
  allergies: ['Peanuts'],
  hasMedicalFlag: true,
  medicalNotes: CASE_MEDICAL_NOTES,
};

function buildGuardianInput(): GuardianInput {
  return {
    id: randomUUID(),
    name: 'Luis Ortega',
    phone: generatePhone(),
    email: generateEmail(),
    relation: 'Stepfather',
    isPrimary: false,
  };
}

function buildPreviewInput(): ActionInput<'previewImport'> {
  const child = `Ivy,${generateName('Chen')},2020-11-23,Explorers,Eggs`;
  const adults = `Wei Chen,${generateEmail()},${generatePhone()},Li Chen,${generatePhone()}`;
  return { fileBase64: encodeFile(buildRosterCsv([`${child},${adults},${CASE_MEDICAL_NOTES}`])) };
}

export const rosterCases: CaseTable<
  keyof typeof participantContracts | keyof typeof groupContracts | keyof typeof importContracts
> = {
  saveParticipant: ({ admin }) => ({
    caller: admin,
    input: {
      ...CARE_DETAILS,
      id: randomUUID(),
      firstName: 'Leo',
      lastName: 'Ortega',
      birthDate: '2019-08-02',
      groupIds: [],
      siblingId: null,
      guardians: [buildGuardianInput()],
      emergencyContacts: [buildEmergencyContact()],
    },
  }),
  updateCareDetails: ({ guardian, participantId }) => ({
    caller: guardian,
    input: { ...CARE_DETAILS, participantId },
  }),
  archiveParticipant: ({ admin, participantId }) => ({ caller: admin, input: { participantId } }),
  async restoreParticipant({ admin, participantId }) {
    await admin.call('archiveParticipant', { participantId });
    return { caller: admin, input: { participantId } };
  },
  async getMedicalNotes({ guardian, participantId }) {
    await guardian.call('updateCareDetails', { ...CARE_DETAILS, photo: null, participantId });
    return { caller: guardian, input: { participantId } };
  },
  getParticipantContacts: ({ guardian, participantId }) => ({
    caller: guardian,
    input: { participantId },
  }),
  getRosterCollection: ({ volunteer }) => ({
    caller: volunteer,
    input: { name: 'participantContacts' },
  }),
  saveGuardian: ({ admin, participantId }) => ({
    caller: admin,
    input: { ...buildGuardianInput(), participantId },
  }),
  removeGuardian: ({ admin, participantId, unjoinedGuardian }) => ({
    caller: admin,
    input: { id: unjoinedGuardian.id, participantId },
  }),
  saveEmergencyContact: ({ guardian, participantId }) => ({
    caller: guardian,
    input: { ...buildEmergencyContact({ name: 'Ruth Okafor', priority: 2 }), participantId },
  }),
  removeEmergencyContact: ({ guardian, participantId, emergencyContact }) => ({
    caller: guardian,
    input: { id: emergencyContact.id, participantId },
  }),
  saveGroup: ({ admin }) => ({
    caller: admin,
    input: { id: randomUUID(), name: generateName('Nursery'), ageMin: 0, ageMax: 2, capacity: 12 },
  }),
  async deleteGroup({ org, admin }) {
    const group = await createGroup(org, { name: generateName('Juniors') });
    return { caller: admin, input: { groupId: group.id } };
  },
  previewImport: ({ admin }) => ({ caller: admin, input: buildPreviewInput() }),
  async importParticipants({ admin }) {
    const options = { usesGuardianAsEmergencyContact: false, sendsInvitations: true };
    const { plan } = await admin.call('previewImport', buildPreviewInput());
    const [rows] = buildImportChunks(plan?.rows ?? [], {}, options);
    return { caller: admin, input: { ...options, rows: requireValue(rows, 'import rows') } };
  },
};
