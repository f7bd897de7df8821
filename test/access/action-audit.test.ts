import { randomUUID } from 'node:crypto';
import { ACTION_NAMES } from '@kinlatch/domain/actions';
import { arrangeActionCase } from '../../dev/factories/action-cases/action-cases';
import { CASE_MEDICAL_NOTES } from '../../dev/factories/action-cases/case-fixture';
import { listDocuments } from '../../dev/factories/organisations';
import { derivePin } from '../../functions/src/pickup-codes/code-secrets';
import { backend, createTestOrganisation } from '../support/backend';

/** Every other action changes an organisation or discloses something sensitive. */
const UNAUDITED_ACTIONS = [
  'countAnnouncementRecipients',
  'getAttendanceTrend',
  'getEventAttendances',
  'getFamilyPhoto',
  'getMembers',
  'getParticipantContacts',
  'getPickupContacts',
  'getPickupPasses',
  'getReport',
  'getReportInsight',
  'getRosterCollection',
  'getServerTime',
  'previewImport',
  'previewRetention',
  'registerDevice',
  'verifyPickup',
];

/** A repeated request discloses the data again, so it is audited again. */
const DISCLOSING_ACTIONS = [
  'exportReportCsv',
  'getMedicalNotes',
  'sharePickupPass',
  'showDeskPass',
];

const JPEG_BASE64_PREFIX = '/9j/';

/** Sends the action's case twice with one `requestId`, and returns the audit entries of each attempt. */
async function runCaseTwice(action) {
  const org = await createTestOrganisation();
  const { caller, input } = await arrangeActionCase(org, action);
  const overrides = { requestId: randomUUID(), deviceId: randomUUID() };

  async function sendRequest() {
    const output = await caller.call(action, input, overrides);
    return listDocuments({ ...org, orgId: output?.orgId ?? org.orgId }, 'auditEntries', {
      where: [['deviceId', '==', overrides.deviceId]],
    });
  }

  const entries = await sendRequest();
  return { org, caller, input, entries, entriesAfterRepeat: await sendRequest() };
}

describe.each(ACTION_NAMES)('%s', action => {
  let result;

  beforeAll(async () => {
    result = await runCaseTwice(action);
  });

  if (UNAUDITED_ACTIONS.includes(action)) {
    it('writes no audit entry', () => {
      expect(result.entries).toEqual([]);
    });
  } else {
    it('writes an audit entry that names the caller', () => {
      expect(result.entries).toContainEqual(
        expect.objectContaining({ action, actorUserId: result.caller.userId }),
      );
    });

    it('lists the participant, for retention, in each audit entry that names them', () => {
      const unlisted = result.entries.filter(({ participantIds }) => participantIds.length === 0);
      expect(JSON.stringify(unlisted)).not.toContain('Mia');
    });
  }

  if (!DISCLOSING_ACTIONS.includes(action)) {
    it('is not applied again when its response was lost', () => {
      expect(result.entriesAfterRepeat).toEqual(result.entries);
    });
  }

  it('leaves no note, PIN, token, photo or file in a receipt, audit entry or notification', async () => {
    const { org, input } = result;
    const [codes, ...records] = await Promise.all(
      ['pickupCodes', 'requestReceipts', 'auditEntries', 'notifications'].map(name =>
        listDocuments(org, name, { where: [['orgId', '==', org.orgId]] }),
      ),
    );
    const storedText = JSON.stringify(records);
    const secrets = [CASE_MEDICAL_NOTES, JPEG_BASE64_PREFIX, input.fileBase64 ?? []].flat();

    expect(secrets.filter(secret => storedText.includes(secret))).toEqual([]);
    for (const { qrToken } of codes) {
      const pin = derivePin(backend.secrets, qrToken);
      expect(storedText).not.toMatch(new RegExp(`${qrToken}|\\b${pin}\\b`));
    }
  });
});
