import type { ParsedInput } from '@kinlatch/domain/actions';
import type { CollectorRecord } from '@kinlatch/domain/entities/contacts';
import {
  isInvitationLocked,
  isStaffRole,
  MAX_PHONE_SUFFIX_TRIES,
} from '@kinlatch/domain/entities/membership';
import { getFullName } from '@kinlatch/domain/entities/participant';
import { getPhoneSuffix } from '@kinlatch/domain/phone';
import { isPickupContact, listCollectors } from '@kinlatch/domain/rules/collectors';
import type { AccountContext, ActionContext } from '../actions/context';
import { CommittedRefusalError, RefusalError } from '../actions/refusal-error';
import { listLinkedContacts, updateLinkedContacts } from '../contacts/update-linked-contacts';
import { createNotifications } from '../notifications/create-notifications';
import { saveMembership } from './ensure-membership';
import { createMemberContext } from './get-membership';
import { listAdministratorIds } from './list-administrator-ids';
import { unlinkContactRecords } from './unlink-contact-records';

/** Returns the phone of a record that ends in `phoneSuffix`. A wrong suffix commits a failed try. */
function verifyPhoneSuffix(
  context: ActionContext,
  records: CollectorRecord[],
  phoneSuffix: string | null,
): string {
  const { membership } = context;
  if (isInvitationLocked(membership)) {
    throw new RefusalError('invitation_locked', `invitation ${membership.id} has no tries left`);
  }
  if (phoneSuffix === null) {
    throw new RefusalError('phone_suffix_required', 'phoneSuffix is required, received null');
  }
  const match = records.find(({ phone }) => getPhoneSuffix(phone) === phoneSuffix);
  if (match) {
    return match.phone;
  }
  const failedPhoneTries = membership.failedPhoneTries + 1;
  const remainingTries = MAX_PHONE_SUFFIX_TRIES - failedPhoneTries;
  saveMembership(context, membership, { ...membership, failedPhoneTries });
  throw new CommittedRefusalError(
    remainingTries > 0 ? 'phone_suffix_invalid' : 'invitation_locked',
    `phoneSuffix matches no contact record of invitation ${membership.id}`,
    { remainingTries },
  );
}

/** Knowing one family's phone proves nothing about another's, so those links end and the administrators are told. */
async function unlinkUnverifiedRecords(context: ActionContext, phoneSuffix: string): Promise<void> {
  const participants = await unlinkContactRecords(
    context,
    context.membership,
    ({ phone }) => getPhoneSuffix(phone) !== phoneSuffix,
  );
  const userIds = participants.length > 0 ? await listAdministratorIds(context) : [];
  for (const participant of participants) {
    const parameters = { email: context.membership.email, name: getFullName(participant) };
    createNotifications(context, {
      userIds,
      kind: 'general',
      refType: 'participant',
      refId: participant.id,
      participantIds: [participant.id],
      getText: ({ t }) => ({
        title: t('members.unlinked.title', parameters),
        body: t('members.unlinked.body', parameters),
      }),
    });
  }
}

export async function acceptInvitation(
  accountContext: AccountContext,
  { phoneSuffix }: ParsedInput<'acceptInvitation'>,
): Promise<void> {
  const context = await createMemberContext(accountContext);
  const { membership, userId, now } = context;
  if (membership.status === 'active') {
    return;
  }
  if (membership.status === 'suspended') {
    throw new RefusalError('forbidden', `membership ${membership.id} is suspended`);
  }

  const records = (await listLinkedContacts(context, userId))
    .flatMap(listCollectors)
    .filter(record => record.userId === userId);
  if (records.length === 0 && membership.requiresPhoneSuffix && !isStaffRole(membership.role)) {
    throw new RefusalError(
      'invitation_withdrawn',
      `no contact record links to invitation ${membership.id} any more`,
    );
  }
  const phone = records.length > 0 ? verifyPhoneSuffix(context, records, phoneSuffix) : null;

  saveMembership(context, membership, {
    ...membership,
    status: 'active',
    phone,
    requiresPhoneSuffix: false,
    failedPhoneTries: 0,
    acceptedAt: now,
  });
  if (phone !== null) {
    await unlinkUnverifiedRecords(context, getPhoneSuffix(phone));
    await updateLinkedContacts(context, userId, record => ({
      memberStatus: 'active',
      ...(isPickupContact(record) && { isAccepted: true }),
    }));
  }
}
