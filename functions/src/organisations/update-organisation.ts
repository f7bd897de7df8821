import type { ParsedInput } from '@kinlatch/domain/actions';
import type { Organisation } from '@kinlatch/domain/entities/organisation';
import type { ActionContext } from '../actions/context';
import { recordAudit } from '../audit/record-audit';
import { applyPhotoChange } from '../photos/apply-photo-change';

/** Invited and suspended members cannot read the organisation, so each membership holds a copy of its name. */
async function copyNameToMemberships(
  { store, orgId }: ActionContext,
  organisationName: string,
): Promise<void> {
  for (const membership of await store.query('memberships', { where: [['orgId', '==', orgId]] })) {
    store.set('memberships', { ...membership, organisationName });
  }
}

export async function updateOrganisation(
  context: ActionContext,
  input: ParsedInput<'updateOrganisation'>,
): Promise<void> {
  const before = context.organisation;
  const after: Organisation = {
    ...before,
    name: input.name ?? before.name,
    brandColor: input.brandColor ?? before.brandColor,
    logoPhotoId: await applyPhotoChange(
      context,
      { subjectType: 'organisation', subjectId: before.id },
      before.logoPhotoId,
      input.logo,
    ),
    timezone: input.timezone ?? before.timezone,
    countryCode: input.countryCode ?? before.countryCode,
    settings: {
      checkInOpensMin: input.checkInOpensMin ?? before.settings.checkInOpensMin,
      codeExpiryMin: input.codeExpiryMin ?? before.settings.codeExpiryMin,
      retentionDays: input.retentionDays ?? before.settings.retentionDays,
    },
  };
  context.store.set('organisations', after);
  if (after.name !== before.name) {
    await copyNameToMemberships(context, after.name);
  }
  recordAudit(context, {
    entityType: 'organisation',
    entityId: after.id,
    entityName: after.name,
    before,
    after,
  });
}
