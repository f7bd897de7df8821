import type { OrgAlert } from './entities/alert';
import type { Attendance, Presence } from './entities/attendance';
import type { AuditEntry } from './entities/audit-entry';
import type { ParticipantContacts } from './entities/contacts';
import type { OrgEvent } from './entities/event';
import type { FamilyCollections } from './entities/family';
import type { Membership } from './entities/membership';
import type {
  AnnouncementBatch,
  RegisteredDevice,
  UserNotification,
} from './entities/notification';
import type { Organisation } from './entities/organisation';
import type { EncryptedMedicalNotes, Group, Participant } from './entities/participant';
import type { Photo } from './entities/photo';
import type { PickupCollections } from './entities/pickup';
import type { ReportCollections } from './entities/reports';
import type { RateLimitLog, RequestReceipt, SignInCode } from './entities/server-records';
import type { User } from './entities/user';
import type { VolunteerCollections } from './entities/volunteers';

/** Maps each Firestore collection to the type of its documents. */
export interface Collections
  extends FamilyCollections, PickupCollections, VolunteerCollections, ReportCollections {
  organisations: Organisation;
  users: User;
  memberships: Membership;
  signInCodes: SignInCode;
  rateLimits: RateLimitLog;
  requestReceipts: RequestReceipt;
  participants: Participant;
  participantContacts: ParticipantContacts;
  medicalNotes: EncryptedMedicalNotes;
  groups: Group;
  events: OrgEvent;
  attendances: Attendance;
  presences: Presence;
  photos: Photo;
  alerts: OrgAlert;
  notifications: UserNotification;
  announcementBatches: AnnouncementBatch;
  devices: RegisteredDevice;
  auditEntries: AuditEntry;
}

export type CollectionName = keyof Collections;

const COLLECTION_PARENTS: Record<CollectionName, 'root' | 'organisation'> = {
  organisations: 'root',
  users: 'root',
  memberships: 'root',
  signInCodes: 'root',
  rateLimits: 'root',
  requestReceipts: 'root',
  participants: 'organisation',
  participantContacts: 'organisation',
  medicalNotes: 'organisation',
  photos: 'organisation',
  groups: 'organisation',
  events: 'organisation',
  attendances: 'organisation',
  presences: 'organisation',
  pickupCodes: 'organisation',
  overrideRequests: 'organisation',
  pendingOverrides: 'organisation',
  restrictionExpiries: 'organisation',
  teams: 'organisation',
  duties: 'organisation',
  availabilities: 'organisation',
  backgroundChecks: 'organisation',
  alerts: 'organisation',
  notifications: 'organisation',
  announcementBatches: 'organisation',
  devices: 'organisation',
  auditEntries: 'organisation',
  eventSummaries: 'organisation',
  jobCheckpoints: 'organisation',
};

export const COLLECTION_NAMES = Object.keys(COLLECTION_PARENTS) as CollectionName[];

export const ORGANISATION_COLLECTION_NAMES = COLLECTION_NAMES.filter(
  name => COLLECTION_PARENTS[name] === 'organisation',
);

export function getCollectionPath(orgId: string | null, name: CollectionName): string {
  if (COLLECTION_PARENTS[name] === 'root') {
    return name;
  }
  if (orgId === null) {
    throw new Error(`orgId is required for collection ${name}, received null`);
  }
  return `organisations/${orgId}/${name}`;
}

type FieldName<Name extends CollectionName> = keyof Collections[Name] & string;

export type FilterOperator =
  '==' | '!=' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains' | 'array-contains-any';

/** A serialisable Firestore query, used by both the app and the functions. */
export interface QuerySpec<Name extends CollectionName> {
  where?: [FieldName<Name>, FilterOperator, unknown][];
  orderBy?: [FieldName<Name>, 'asc' | 'desc'][];
  /** One value for each `orderBy` field. */
  startAfter?: unknown[];
  limit?: number;
}

/**
 * Converts stored document data to its entity by dropping the two Timestamp
 * fields that the server adds: `updatedAt` (roster cursor) and `ttl`.
 */
export function toEntity<Name extends CollectionName>(
  data: Record<string, unknown>,
): Collections[Name] {
  const { updatedAt, ttl, ...entity } = data;
  return entity as unknown as Collections[Name];
}

export function isTombstone(entity: object): boolean {
  return 'deletedAt' in entity && entity.deletedAt !== null;
}
