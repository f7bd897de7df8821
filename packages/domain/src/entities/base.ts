/**
 * A document of one organisation. In every entity, instants are epoch
 * milliseconds, calendar dates are `YYYY-MM-DD` and absent values are null.
 */
export interface TenantEntity {
  id: string;
  orgId: string;
}

/** An entity that staff phones cache. Removal sets `deletedAt`, so that cursor queries observe it. */
export interface RosterEntity extends TenantEntity {
  deletedAt: number | null;
}
