import type { TenantEntity } from './base';

export interface OrganisationSettings {
  checkInOpensMin: number;
  codeExpiryMin: number;
  retentionDays: number;
}

export const DEFAULT_SETTINGS: OrganisationSettings = {
  checkInOpensMin: 30,
  codeExpiryMin: 240,
  retentionDays: 730,
};

export const DEFAULT_BRAND_COLOR = '#1B7A43';

export interface Organisation extends TenantEntity {
  name: string;
  logoPhotoId: string | null;
  brandColor: string;
  timezone: string;
  countryCode: string;
  settings: OrganisationSettings;
  createdBy: string;
  createdAt: number;
}
