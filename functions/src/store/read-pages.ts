import {
  type CollectionName,
  type Collections,
  getCollectionPath,
  isTombstone,
  type QuerySpec,
  toEntity,
} from '@kinlatch/domain/collections';
import type { Dependencies } from '../dependencies';
import { applyQuerySpec } from './apply-query-spec';

/** Documents for each transaction. With their index entries they stay well under Firestore's 10 MiB limit. */
export const PAGE_SIZE = 250;

/** Yields one organisation's matches of `where` in pages of at most PAGE_SIZE, without locks or tombstones. */
export async function* readPages<Name extends CollectionName>(
  { firestore }: Dependencies,
  orgId: string,
  name: Name,
  where: QuerySpec<Name>['where'],
): AsyncGenerator<Collections[Name][]> {
  const collection = firestore.collection(getCollectionPath(orgId, name));
  const query = applyQuerySpec(collection, { where, limit: PAGE_SIZE });
  let { docs } = await query.get();
  while (docs.length > 0) {
    yield docs
      .map(document => toEntity<Name>(document.data()))
      .filter(entity => !isTombstone(entity));
    docs = docs.length < PAGE_SIZE ? [] : (await query.startAfter(docs.at(-1)).get()).docs;
  }
}
