import type { TenantEntity } from './base';

export interface ReportCollections {
  eventSummaries: TenantEntity;
}
