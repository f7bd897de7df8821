import {
  type CollectionName,
  type Collections,
  getCollectionPath,
  isTombstone,
  type QuerySpec,
  toEntity,
} from '@kinlatch/domain/collections';
import { isPresent } from '@kinlatch/domain/lists';
import { type DocumentData, FieldValue, type Firestore, Timestamp } from 'firebase-admin/firestore';
import { RefusalError } from '../actions/refusal-error';
import { applyQuerySpec } from './apply-query-spec';
import { UnitOfWork } from './unit-of-work';

function toLiveEntity<Name extends CollectionName>(
  data: DocumentData | undefined,
): Collections[Name] | undefined {
  return data === undefined || isTombstone(data) ? undefined : toEntity<Name>(data);
}

/**
 * Typed access to the top-level collections and those of one organisation.
 * Reads and writes may come in any order, reads by id see earlier writes, and
 * tombstones read as absent.
 */
export class DocumentStore {
  constructor(
    private readonly unitOfWork: UnitOfWork,
    private readonly orgId: string | null,
  ) {}

  forOrganisation(orgId: string): DocumentStore {
    return new DocumentStore(this.unitOfWork, orgId);
  }

  /** Calls made in the same tick, as in `Promise.all`, share one `getAll` round trip. */
  async get<Name extends CollectionName>(
    name: Name,
    id: string,
  ): Promise<Collections[Name] | undefined> {
    return toLiveEntity<Name>(await this.unitOfWork.readDocument(this.getPath(name, id)));
  }

  async getOrRefuse<Name extends CollectionName>(
    name: Name,
    id: string,
  ): Promise<Collections[Name]> {
    const entity = await this.get(name, id);
    if (!entity) {
      throw new RefusalError('not_found', `${name} has no document with id ${id}`);
    }
    return entity;
  }

  /** Omits ids that do not exist. */
  async getMany<Name extends CollectionName>(
    name: Name,
    ids: readonly string[],
  ): Promise<Collections[Name][]> {
    const entities: (Collections[Name] | undefined)[] = await Promise.all(
      ids.map(id => this.get(name, id)),
    );
    return entities.filter(isPresent);
  }

  /** Locks the result in a mutation. Filters are evaluated on committed data. */
  query<Name extends CollectionName>(
    name: Name,
    spec: QuerySpec<Name> = {},
  ): Promise<Collections[Name][]> {
    return this.runQuery(name, spec, { isLocked: true });
  }

  /** For check-in and release, where a locking query would serialise the stations. */
  queryWithoutLock<Name extends CollectionName>(
    name: Name,
    spec: QuerySpec<Name> = {},
  ): Promise<Collections[Name][]> {
    return this.runQuery(name, spec, { isLocked: false });
  }

  set<Name extends CollectionName>(name: Name, entity: Collections[Name]): void {
    this.unitOfWork.writeDocument(this.getPath(name, entity.id), {
      ...entity,
      ...('purgeAt' in entity && { ttl: Timestamp.fromMillis(entity.purgeAt) }),
      updatedAt: FieldValue.serverTimestamp(),
    });
  }

  delete(name: CollectionName, id: string): void {
    this.unitOfWork.writeDocument(this.getPath(name, id), undefined);
  }

  private getPath(name: CollectionName, id: string): string {
    return `${getCollectionPath(this.orgId, name)}/${id}`;
  }

  private async runQuery<Name extends CollectionName>(
    name: Name,
    spec: QuerySpec<Name>,
    options: { isLocked: boolean },
  ): Promise<Collections[Name][]> {
    const collection = this.unitOfWork.firestore.collection(getCollectionPath(this.orgId, name));
    const documents = await this.unitOfWork.runQuery(applyQuerySpec(collection, spec), options);
    return documents.map(toLiveEntity<Name>).filter(isPresent);
  }
}

/** A store for reads outside a transaction. It caches what it reads, so use one for each operation. */
export function createReadStore(firestore: Firestore, orgId: string | null): DocumentStore {
  return new DocumentStore(new UnitOfWork(firestore, null), orgId);
}

/** Runs `operation` in a transaction and commits its writes. Firestore runs it again after a conflict. */
export function runStoreTransaction<Result>(
  firestore: Firestore,
  orgId: string | null,
  operation: (store: DocumentStore, unitOfWork: UnitOfWork) => Promise<Result> | Result,
): Promise<Result> {
  return firestore.runTransaction(async transaction => {
    const unitOfWork = new UnitOfWork(firestore, transaction);
    const result = await operation(new DocumentStore(unitOfWork, orgId), unitOfWork);
    unitOfWork.flushWrites();
    return result;
  });
}
