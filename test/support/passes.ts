import { derivePin } from '../../functions/src/pickup-codes/code-secrets';
import { listDocuments } from '../../dev/factories/organisations';

/** Reads a collector's stored code by their name, with the PIN that its holder would see. */
export async function readPickupCode(org, event, collectorName) {
  const codes = await listDocuments(org, 'pickupCodes', { where: [['eventId', '==', event.id]] });
  const code = codes.find(candidate => candidate.collectorName === collectorName);
  return code && { ...code, pin: derivePin(org.dependencies.secrets, code.qrToken) };
}
