import { randomUUID } from 'node:crypto';
import type { CollectionName, Collections, QuerySpec } from '@kinlatch/domain/collections';
import { buildMembership, type Membership, type Role } from '@kinlatch/domain/entities/membership';
import {
  DEFAULT_BRAND_COLOR,
  DEFAULT_SETTINGS,
  type Organisation,
} from '@kinlatch/domain/entities/organisation';
import { DEFAULT_PREFERENCES } from '@kinlatch/domain/entities/user';
import { splitIntoChunks } from '@kinlatch/domain/lists';
import type { OrgContext } from '../../functions/src/actions/context';
import { getOrCreateUserId } from '../../functions/src/auth/get-or-create-user-id';
import type { Dependencies } from '../../functions/src/dependencies';
import { runJobTransaction } from '../../functions/src/jobs/run-job-transaction';
import { createReadStore, runStoreTransaction } from '../../functions/src/store/document-store';
import { type ActionCaller, createActionCaller } from '../backend/action-caller';

export interface TestUser {
  userId: string;
  email: string;
  call: ActionCaller;
}

export type TestMember = TestUser & Membership;

export interface Tenant {
  dependencies: Dependencies;
  orgId: string;
  name: string;
}

export interface TestOrganisation extends Tenant {
  admin: TestMember;
}

const DOCUMENTS_PER_TRANSACTION = 500;

let phoneCount = 0;

/** A different E.164 number on each call. */
export function generatePhone(): string {
  phoneCount += 1;
  return `+1312${5_550_000 + phoneCount}`;
}

export function generateEmail(): string {
  return `${randomUUID()}@example.org`;
}

/** For a record whose name must be unique in its organisation. */
export function generateName(prefix: string): string {
  return `${prefix} ${randomUUID().slice(0, 8)}`;
}

export function readDocument<Name extends CollectionName>(
  org: Tenant,
  name: Name,
  id: string,
): Promise<Collections[Name] | undefined> {
  return createReadStore(org.dependencies.firestore, org.orgId).get(name, id);
}

export function listDocuments<Name extends CollectionName>(
  org: Tenant,
  name: Name,
  spec?: QuerySpec<Name>,
): Promise<Collections[Name][]> {
  return createReadStore(org.dependencies.firestore, org.orgId).query(name, spec);
}

export async function writeDocuments<Name extends CollectionName>(
  org: Tenant,
  name: Name,
  entities: readonly Collections[Name][],
): Promise<void> {
  for (const chunk of splitIntoChunks(entities, DOCUMENTS_PER_TRANSACTION)) {
    await runStoreTransaction(org.dependencies.firestore, org.orgId, store =>
      chunk.forEach(entity => store.set(name, entity)),
    );
  }
}

export function runInOrganisation<Result>(
  org: Tenant,
  operation: (context: OrgContext) => Promise<Result> | Result,
): Promise<Result> {
  const { dependencies, orgId } = org;
  return runJobTransaction(
    dependencies,
    { action: 'arrange', orgId, now: dependencies.clock.now() },
    operation,
  );
}

/** A signed-up user without a membership. */
export async function createUser(
  dependencies: Dependencies,
  email = generateEmail(),
): Promise<TestUser> {
  const userId = await getOrCreateUserId(dependencies.auth, email);
  await runStoreTransaction(dependencies.firestore, null, store =>
    store.set('users', {
      id: userId,
      authSubject: userId,
      email,
      preferences: DEFAULT_PREFERENCES,
      createdAt: dependencies.clock.now(),
    }),
  );
  return { userId, email, call: createActionCaller(dependencies, userId, null) };
}

const DEFAULT_NAMES: Record<Role, string> = {
  admin: 'Grace Mensah',
  volunteer: 'Sam Whitlock',
  parent: 'Ana Rivera',
  pickup_contact: 'Rosa Rivera',
};

export async function createMember(
  org: Tenant,
  role: Role,
  fields: Partial<Membership> = {},
): Promise<TestMember> {
  const { dependencies, orgId, name } = org;
  const { userId, email } = await createUser(dependencies, fields.email);
  const now = dependencies.clock.now();
  const membership = buildMembership(
    { id: orgId, name },
    {
      userId,
      email,
      role,
      displayName: DEFAULT_NAMES[role],
      phone: generatePhone(),
      status: 'active',
      invitedAt: now,
      acceptedAt: now,
      ...fields,
    },
  );
  await writeDocuments(org, 'memberships', [membership]);
  return { ...membership, call: createActionCaller(dependencies, userId, orgId) };
}

export async function createOrganisation(
  dependencies: Dependencies,
  fields: Partial<Organisation> = {},
  adminFields: Partial<Membership> = {},
): Promise<TestOrganisation> {
  const org = { dependencies, orgId: randomUUID(), name: fields.name ?? 'Hillside Kids' };
  const admin = await createMember(org, 'admin', adminFields);
  await writeDocuments(org, 'organisations', [
    {
      id: org.orgId,
      orgId: org.orgId,
      name: org.name,
      logoPhotoId: null,
      brandColor: DEFAULT_BRAND_COLOR,
      timezone: 'America/Chicago',
      countryCode: 'US',
      settings: DEFAULT_SETTINGS,
      createdBy: admin.userId,
      createdAt: dependencies.clock.now(),
      ...fields,
    },
  ]);
  return { ...org, admin };
}
