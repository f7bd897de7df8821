import type { CollectionName, QuerySpec } from '@kinlatch/domain/collections';
import type { Query } from 'firebase-admin/firestore';

export function applyQuerySpec<Name extends CollectionName>(
  source: Query,
  spec: QuerySpec<Name>,
): Query {
  let query = source;
  for (const [field, operator, value] of spec.where ?? []) {
    query = query.where(field, operator, value);
  }
  for (const [field, direction] of spec.orderBy ?? []) {
    query = query.orderBy(field, direction);
  }
  if (spec.startAfter) {
    query = query.startAfter(...spec.startAfter);
  }
  return spec.limit === undefined ? query : query.limit(spec.limit);
}
