import { randomUUID } from 'node:crypto';
import type { ActionOutput, ParsedInput } from '@kinlatch/domain/actions';
import type { RegistrationMatch } from '@kinlatch/domain/contracts/attendance';
import { buildEmptyContacts } from '@kinlatch/domain/entities/contacts';
import type { Membership } from '@kinlatch/domain/entities/membership';
import { buildParticipant, type Group } from '@kinlatch/domain/entities/participant';
import { suggestGroup } from '@kinlatch/domain/rules/participant-profile';
import { createBirthDateSchema } from '@kinlatch/domain/schemas/participants';
import { HOUR_MS } from '@kinlatch/domain/time';
import type { ActionContext } from '../actions/context';
import { parseInput } from '../actions/parse-input';
import { consumeRateLimit, type RateLimit } from '../actions/rate-limit';
import { CommittedRefusalError } from '../actions/refusal-error';
import { auditContact } from '../audit/audit-contact';
import { recordAudit } from '../audit/record-audit';
import { saveContacts } from '../contacts/save-contacts';
import { ensureMembership } from '../members/ensure-membership';
import { listAdministratorIds } from '../members/list-administrator-ids';
import { createNotifications } from '../notifications/create-notifications';
import { writeParticipant } from '../participants/write-participant';
import { admitParticipants } from './admit-participants';
import { findRegistrationMatch } from './find-registration-match';

type Input = ParsedInput<'registerFamily'>;

const REGISTRATION_LIMIT: RateLimit = {
  name: 'firstVisits',
  windows: [{ maxCount: 120, durationMs: HOUR_MS }],
};

interface ChildRegistration {
  child: Input['children'][number];
  groups: Group[];
  /** Null for a guardian who gave no email. */
  guardianMembership: Membership | null;
}

async function referToAdministrators(
  context: ActionContext,
  { guardian }: Input,
  { kind, participantId }: RegistrationMatch,
): Promise<void> {
  const userIds = (await listAdministratorIds(context)).filter(id => id !== context.userId);
  const parameters = { guardianName: guardian.name, actorName: context.actorName };
  createNotifications(context, {
    userIds,
    kind: 'alert',
    ...(participantId === null
      ? { refType: 'announcement', refId: randomUUID() }
      : { refType: 'participant', refId: participantId }),
    isUrgent: true,
    sender: { name: context.actorName, phone: context.membership.phone },
    getText: ({ t }) => ({
      title: t('attendance.firstVisit.title'),
      body: t(`attendance.firstVisit.matches.${kind}`, parameters),
    }),
  });
  recordAudit(context, {
    entityType: 'notification',
    entityId: participantId ?? context.orgId,
    entityName: guardian.name,
    after: { recipientCount: userIds.length },
  });
}

async function createChild(
  context: ActionContext,
  { guardian, emergencyContact }: Input,
  { child, groups, guardianMembership }: ChildRegistration,
): Promise<string> {
  const { orgId, now, today } = context;
  const group = suggestGroup(groups, child.birthDate, today);
  const participant = buildParticipant({
    ...child,
    id: randomUUID(),
    orgId,
    groupIds: group ? [group.id] : [],
    createdAt: now,
  });
  const { email, ...adult } = guardian;
  const guardianship = {
    ...adult,
    id: randomUUID(),
    email,
    isPrimary: true,
    photoId: null,
    userId: guardianMembership?.userId ?? null,
    memberStatus: guardianMembership?.status ?? null,
  };
  const contact = { ...(emergencyContact ?? adult), id: randomUUID(), priority: 1 };
  writeParticipant(context, undefined, participant);
  await saveContacts(context, {
    ...buildEmptyContacts(orgId, participant.id),
    guardians: [guardianship],
    emergencyContacts: [contact],
  });
  auditContact(context, participant, { entityType: 'guardian', after: guardianship });
  auditContact(context, participant, { entityType: 'emergencyContact', after: contact });
  return participant.id;
}

/** Registers a new family and checks its children in. It never changes an existing record. */
export async function registerFamily(
  context: ActionContext,
  input: Input,
): Promise<ActionOutput<'registerFamily'>> {
  const { store, today, now } = context;
  const { eventId, guardian, children } = input;
  children.forEach(({ birthDate }) => parseInput(createBirthDateSchema(today), birthDate));
  await consumeRateLimit(context, REGISTRATION_LIMIT, context.membership.id);
  const [event, groups, match] = await Promise.all([
    eventId === null ? null : store.getOrRefuse('events', eventId),
    store.queryWithoutLock('groups'),
    findRegistrationMatch(context, input),
  ]);
  if (match) {
    await referToAdministrators(context, input, match);
    // A volunteer's screen faces the visitor, so only an administrator learns what matched.
    const details = context.membership.role === 'admin' ? { match } : {};
    throw new CommittedRefusalError('needs_administrator', 'the family matches a record', details);
  }

  const guardianMembership =
    guardian.email === null
      ? null
      : await ensureMembership(context, {
          email: guardian.email,
          displayName: guardian.name,
          role: 'parent',
          isLinkedToParticipant: true,
        });
  const participantIds: string[] = [];
  for (const child of children) {
    participantIds.push(await createChild(context, input, { child, groups, guardianMembership }));
  }
  const results = event
    ? await admitParticipants(context, {
        event,
        participantIds,
        checkedInAt: now,
        checkInMethod: 'station',
        isQueued: false,
      })
    : [];
  return { participantIds, results };
}
