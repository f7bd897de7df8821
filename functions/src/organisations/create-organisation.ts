import { randomUUID } from 'node:crypto';
import type { ActionOutput, ParsedInput } from '@kinlatch/domain/actions';
import { buildMembership } from '@kinlatch/domain/entities/membership';
import {
  DEFAULT_BRAND_COLOR,
  DEFAULT_SETTINGS,
  type Organisation,
} from '@kinlatch/domain/entities/organisation';
import { type AccountContext, createOrgContext } from '../actions/context';
import { RefusalError } from '../actions/refusal-error';
import { recordAudit } from '../audit/record-audit';

const MAX_ORGANISATIONS_PER_USER = 10;

export async function createOrganisation(
  context: AccountContext,
  { displayName, ...details }: ParsedInput<'createOrganisation'>,
): Promise<ActionOutput<'createOrganisation'>> {
  const { store, userId, now } = context;
  const { email } = await store.getOrRefuse('users', userId);
  const created = await store.queryWithoutLock('organisations', {
    where: [['createdBy', '==', userId]],
  });
  if (created.length >= MAX_ORGANISATIONS_PER_USER) {
    throw new RefusalError(
      'organisation_limit_reached',
      `user ${userId} already created ${created.length} organisations`,
    );
  }

  const orgId = randomUUID();
  const organisation: Organisation = {
    id: orgId,
    orgId,
    ...details,
    logoPhotoId: null,
    brandColor: DEFAULT_BRAND_COLOR,
    settings: DEFAULT_SETTINGS,
    createdBy: userId,
    createdAt: now,
  };
  store.set('organisations', organisation);
  store.set(
    'memberships',
    buildMembership(organisation, {
      userId,
      email,
      displayName,
      role: 'admin',
      status: 'active',
      invitedAt: now,
      acceptedAt: now,
    }),
  );
  recordAudit(createOrgContext(context, organisation, displayName), {
    entityType: 'organisation',
    entityId: orgId,
    entityName: organisation.name,
    after: organisation,
  });
  return { orgId };
}
