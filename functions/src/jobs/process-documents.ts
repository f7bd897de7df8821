import {
  type CollectionName,
  type Collections,
  type QuerySpec,
  toEntity,
} from '@kinlatch/domain/collections';
import type { QuerySnapshot } from 'firebase-admin/firestore';
import type { Dependencies } from '../dependencies';
import { applyQuerySpec } from '../store/apply-query-spec';

const PAGE_SIZE = 50;

/**
 * Calls `processDocument` for each match of `spec` in any organisation, one page at a time and
 * concurrently within a page. A failure is logged and leaves the other documents unaffected.
 */
export async function processDocuments<Name extends CollectionName>(
  { firestore, logger }: Dependencies,
  name: Name,
  spec: Pick<QuerySpec<Name>, 'where' | 'orderBy'>,
  processDocument: (entity: Collections[Name]) => Promise<void>,
): Promise<void> {
  const firstPage = applyQuerySpec(firestore.collectionGroup(name), spec).limit(PAGE_SIZE);
  let page: QuerySnapshot | undefined;
  do {
    page = await (page ? firstPage.startAfter(page.docs.at(-1)) : firstPage).get();
    await Promise.all(
      page.docs.map(document =>
        processDocument(toEntity<Name>(document.data())).catch((error: unknown) =>
          logger.error(`processing ${document.ref.path} failed`, error),
        ),
      ),
    );
  } while (page.size === PAGE_SIZE);
}
