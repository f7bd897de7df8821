import { z } from 'zod';
import { ADMIN_ROLES, ALL_ROLES } from '../entities/membership';
import type { OrganisationSettings } from '../entities/organisation';
import {
  countryCodeSchema,
  makeOptional,
  nameSchema,
  phoneSchema,
  photoChangeSchema,
  timezoneSchema,
} from '../schemas/fields';
import { MINUTE_MS } from '../time';
import { type ContractTable, declareOutput } from './contract';

export type OrganisationReasonCode =
  'organisation_limit_reached' | 'own_phone_required' | 'own_child_checked_in';

export const SETTING_LIMITS: Record<keyof OrganisationSettings, { min: number; max: number }> = {
  checkInOpensMin: { min: 0, max: 240 },
  codeExpiryMin: { min: 15, max: 1440 },
  retentionDays: { min: 30, max: 3650 },
};

function createSettingSchema(name: keyof OrganisationSettings): z.ZodInt {
  const { min, max } = SETTING_LIMITS[name];
  return z.int().min(min).max(max);
}

export const brandColorSchema = z
  .string('settings.validation.brandColor')
  .toUpperCase()
  .regex(/^#[0-9A-F]{6}$/, 'settings.validation.brandColor');

export const brandingSchema = z.object({
  name: nameSchema,
  brandColor: brandColorSchema,
  logo: photoChangeSchema,
});

export const organisationContracts = {
  createOrganisation: {
    kind: 'mutation',
    roles: 'signed_in',
    input: z.object({
      name: nameSchema,
      timezone: timezoneSchema,
      countryCode: countryCodeSchema,
      displayName: nameSchema,
    }),
    output: declareOutput<{ orgId: string }>(),
  },
  /** An absent field keeps its value, so two administrators who change different settings both succeed. */
  updateOrganisation: {
    kind: 'mutation',
    roles: ADMIN_ROLES,
    input: z.object({
      name: makeOptional(nameSchema),
      brandColor: makeOptional(brandColorSchema),
      logo: photoChangeSchema,
      timezone: makeOptional(timezoneSchema),
      countryCode: makeOptional(countryCodeSchema),
      checkInOpensMin: makeOptional(createSettingSchema('checkInOpensMin')),
      codeExpiryMin: makeOptional(createSettingSchema('codeExpiryMin')),
      retentionDays: makeOptional(createSettingSchema('retentionDays')),
    }),
    output: declareOutput(),
    timeoutMs: MINUTE_MS,
  },
  updateProfile: {
    kind: 'mutation',
    roles: ALL_ROLES,
    input: z.object({
      displayName: nameSchema,
      phone: makeOptional(phoneSchema),
      photo: photoChangeSchema,
    }),
    output: declareOutput(),
  },
  deleteAccount: {
    kind: 'mutation',
    roles: 'signed_in',
    input: z.object({}),
    output: declareOutput(),
    timeoutMs: MINUTE_MS,
  },
  getServerTime: {
    kind: 'query',
    roles: 'signed_in',
    input: z.object({}),
    output: declareOutput<{ serverTime: number }>(),
  },
} satisfies ContractTable;
