import type { AuditEntityType } from '@kinlatch/domain/entities/audit-entry';
import type { Role } from '@kinlatch/domain/entities/membership';
import type { ReasonCode } from '@kinlatch/domain/reason-codes';
import type { Formatters } from '../../hooks/useFormatters';
import { getReasonText } from '../../i18n/error-text';
import type { TextKey, Translate } from '../../i18n/use-translation';
import type { AuditField } from './audit-fields';

/** Names by id or code. */
type NameIndex = ReadonlyMap<string, string>;

export interface ValueContext {
  t: Translate;
  formatters: Pick<Formatters, 'formatDate' | 'formatInstant' | 'formatPhone'>;
  entityType: AuditEntityType;
  names: Record<'members' | 'groups' | 'teams' | 'regions', NameIndex>;
}

export function formatAuditTime(
  { formatInstant }: ValueContext['formatters'],
  instant: number,
): string {
  return `${formatInstant(instant, 'dateWithYear')}, ${formatInstant(instant, 'time')}`;
}

function formatText(
  context: ValueContext,
  field: AuditField,
  text: string,
  isNew: boolean,
): string {
  const { t, formatters, entityType, names } = context;
  const formatEnum = (enumName: string): string =>
    t(`audit.enums.${enumName}.${text}` as TextKey, { defaultValue: t('audit.values.other') });
  switch (field) {
    case 'status':
      return formatEnum(entityType);
    case 'memberStatus':
      return formatEnum('membership');
    case 'checkInMethod':
    case 'releaseMethod':
    case 'resolution':
      return formatEnum(field);
    case 'role':
      return t(`common.roles.${text as Role}`);
    case 'reasonCode':
      return getReasonText(t, text as ReasonCode);
    case 'userId':
    case 'leadUserId':
    case 'memberUserIds':
    case 'confirmedBy':
      return names.members.get(text) ?? t('audit.values.formerMember');
    case 'groupIds':
      return names.groups.get(text) ?? t('audit.values.deletedGroup');
    case 'teamId':
      return names.teams.get(text) ?? t('audit.values.deletedTeam');
    case 'timezone':
    case 'countryCode':
      return names.regions.get(text) ?? text;
    case 'photoId':
    case 'logoPhotoId':
      return t(isNew ? 'audit.values.newPhoto' : 'audit.values.photo');
    case 'position':
      return t(isNew ? 'audit.values.newLocation' : 'audit.values.location');
    case 'birthDate':
    case 'validFrom':
    case 'validTo':
    case 'fromDate':
    case 'toDate':
    case 'expiresOn':
      return formatters.formatDate(text, 'dateWithYear');
    case 'phone':
      return formatters.formatPhone(text);
    default:
      return text;
  }
}

/** Puts a stored value into users' words. `side` says which snapshot it comes from. */
export function formatAuditValue(
  context: ValueContext,
  field: AuditField,
  value: unknown,
  side: 'before' | 'after',
): string {
  if (Array.isArray(value) && value.length > 0) {
    return value.map(item => formatAuditValue(context, field, item, side)).join(', ');
  }
  if (typeof value === 'boolean') {
    return context.t(value ? 'audit.values.yes' : 'audit.values.no');
  }
  if (typeof value === 'number') {
    return field.endsWith('At') ? formatAuditTime(context.formatters, value) : String(value);
  }
  return typeof value === 'string' && value !== ''
    ? formatText(context, field, value, side === 'after')
    : context.t('audit.values.none');
}
