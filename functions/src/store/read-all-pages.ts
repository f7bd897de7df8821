import type { CollectionName, Collections, QuerySpec } from '@kinlatch/domain/collections';
import type { OrgContext } from '../actions/context';
import { readPages } from './read-pages';

/** For thousands of documents. Snapshots are far larger than their entities, so it holds one page of them at a time. */
export async function readAllPages<Name extends CollectionName>(
  { dependencies, orgId }: OrgContext,
  name: Name,
  where: QuerySpec<Name>['where'],
): Promise<Collections[Name][]> {
  const entities: Collections[Name][] = [];
  for await (const page of readPages(dependencies, orgId, name, where)) {
    entities.push(...page);
  }
  return entities;
}
