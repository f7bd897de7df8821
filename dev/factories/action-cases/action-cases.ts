import type { ActionName } from '@kinlatch/domain/actions';
import type { TestOrganisation } from '../organisations';
import { attendanceCases } from './attendance-cases';
import {
  type ActionCase,
  type CaseMembers,
  type CaseTable,
  createCaseFixture,
  createCaseMembers,
} from './case-fixture';
import { eventCases } from './event-cases';
import { familyCases } from './family-cases';
import { memberCases } from './member-cases';
import { pickupCases } from './pickup-cases';
import { rosterCases } from './roster-cases';
import { volunteerCases } from './volunteer-cases';

const ACTION_CASES: CaseTable<ActionName> = {
  ...attendanceCases,
  ...eventCases,
  ...familyCases,
  ...memberCases,
  ...pickupCases,
  ...rosterCases,
  ...volunteerCases,
};

/**
 * Adds a new participant and event to `org`, brings them to the state that `action` needs, and
 * returns a valid request. Without `members` it adds new ones, whose rate limits are unused.
 */
export async function arrangeActionCase<Name extends ActionName>(
  org: TestOrganisation,
  action: Name,
  members?: CaseMembers,
): Promise<ActionCase<Name>> {
  const fixture = await createCaseFixture(org, members ?? (await createCaseMembers(org)));
  return ACTION_CASES[action](fixture);
}
