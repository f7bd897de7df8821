import type { Contract, ContractTable } from '@kinlatch/domain/contracts/contract';
import type { Membership } from '@kinlatch/domain/entities/membership';
import type { Organisation } from '@kinlatch/domain/entities/organisation';
import { getCalendarDate } from '@kinlatch/domain/time';
import type { z } from 'zod';
import type { Dependencies } from '../dependencies';
import type { DocumentStore } from '../store/document-store';

/** The context of a `signed_in` action. `orgId` is unverified client input. */
export interface AccountContext {
  dependencies: Dependencies;
  store: DocumentStore;
  now: number;
  /** The name of the action or job, for audit entries. */
  action: string;
  userId: string;
  deviceId: string;
  orgId: string | null;
}

/** What shared server code needs to work in one organisation, for an action or a job. */
export interface OrgContext extends AccountContext {
  orgId: string;
  organisation: Organisation;
  /** The calendar date of `now` in the organisation's time zone. */
  today: string;
  actorName: string;
}

/** The context of an action called by an active member whose role the contract allows. */
export interface ActionContext extends OrgContext {
  membership: Membership;
}

export function createOrgContext(
  context: AccountContext,
  organisation: Organisation,
  actorName: string,
): OrgContext {
  return {
    ...context,
    store: context.store.forOrganisation(organisation.id),
    orgId: organisation.id,
    organisation,
    today: getCalendarDate(context.now, organisation.timezone),
    actorName,
  };
}

type OutputOf<Declaration extends Contract> = Required<Declaration['output']>['value'];

export interface Handler<Declaration extends Contract> {
  (
    context: Declaration['roles'] extends 'signed_in' ? AccountContext : ActionContext,
    input: z.output<Declaration['input']>,
  ): Promise<OutputOf<Declaration>> | OutputOf<Declaration>;
  /** Reads that share the round trip of the membership check. The handler then finds them cached. */
  prefetch?: (store: DocumentStore, input: z.output<Declaration['input']>) => Promise<unknown>;
  /** Runs for a member whose status or role is about to be refused. It can throw a CommittedRefusalError to keep its writes. */
  beforeRefusal?: (context: ActionContext, input: z.output<Declaration['input']>) => Promise<void>;
  /** Work outside Firestore that must follow a mutation's commit. A repeated `requestId` runs it again. */
  afterCommit?: (dependencies: Dependencies, userId: string) => Promise<void>;
}

export type HandlerTable<Table extends ContractTable> = {
  [Name in keyof Table]: Handler<Table[Name]>;
};
