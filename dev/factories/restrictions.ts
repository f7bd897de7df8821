import { randomUUID } from 'node:crypto';
import type { PickupRestriction } from '@kinlatch/domain/entities/contacts';

export function buildRestriction(fields: Partial<PickupRestriction> = {}): PickupRestriction {
  return {
    id: randomUUID(),
    name: 'Victor Hale',
    phone: null,
    userId: null,
    photoId: null,
    validTo: null,
    ...fields,
  };
}
