import { AUDIT_ENTITY_TYPES, SYSTEM_USER_ID } from '@kinlatch/domain/entities/audit-entry';
import { sortByKey } from '@kinlatch/domain/lists';
import type { AuditFilter } from '@kinlatch/domain/rules/audit-log';
import { normaliseText } from '@kinlatch/domain/text';
import { type ReactElement, useMemo, useState } from 'react';
import { IconTile } from '../../components/media/IconTile';
import type { Option } from '../../components/sheets/OptionSheet';
import { useAllMembers } from '../../hooks/useAllMembers';
import { useStaffMembers } from '../../hooks/useMemberships';
import { en } from '../../i18n/locales/en';
import { useTranslation } from '../../i18n/use-translation';
import { FilterChip } from '../reports/FilterChip';
import { PersonAvatar } from '../shared/PersonAvatar';
import { ENTITY_ICONS } from './AuditIcon';

const AUDITED_ACTIONS = Object.keys(en.audit.actions) as (keyof typeof en.audit.actions)[];

interface AuditFilterChipsProps {
  filter: AuditFilter;
  onChange: (filter: AuditFilter) => void;
}

function sortByLabel(options: Option<string>[]): Option<string>[] {
  return sortByKey(options, ({ label }) => normaliseText(label));
}

export function AuditFilterChips({ filter, onChange }: AuditFilterChipsProps): ReactElement {
  const { t } = useTranslation();
  const [hasOpenedPeople, setHasOpenedPeople] = useState(false);
  const staff = useStaffMembers().data;
  const members = useAllMembers({ isEnabled: hasOpenedPeople }).data ?? staff;
  const memberOptions = useMemo(
    () =>
      sortByLabel(
        (members ?? []).map(({ userId, displayName, role, photoId }) => ({
          value: userId,
          label: displayName,
          subtitle: t(`common.roles.${role}`),
          leading: <PersonAvatar name={displayName} photoId={photoId} size={36} />,
        })),
      ),
    [members, t],
  );

  return (
    <>
      <FilterChip
        title={t('audit.filters.person')}
        options={[
          { value: null, label: t('audit.filters.anyone') },
          { value: SYSTEM_USER_ID, label: t('audit.filters.system') },
          ...memberOptions,
        ]}
        value={filter.actorUserId}
        onChange={actorUserId => onChange({ ...filter, actorUserId })}
        onOpen={() => setHasOpenedPeople(true)}
      />
      <FilterChip
        title={t('audit.filters.action')}
        options={[
          { value: null, label: t('audit.filters.anyAction') },
          ...sortByLabel(
            AUDITED_ACTIONS.map(value => ({ value, label: t(`audit.actions.${value}`) })),
          ),
        ]}
        value={filter.action}
        onChange={action => onChange({ ...filter, action })}
      />
      <FilterChip
        title={t('audit.filters.type')}
        options={[
          { value: null, label: t('audit.filters.anyType') },
          ...AUDIT_ENTITY_TYPES.map(value => ({
            value,
            label: t(`audit.types.${value}`),
            leading: <IconTile {...ENTITY_ICONS[value]} size={36} />,
          })),
        ]}
        value={filter.entityType}
        onChange={entityType => onChange({ ...filter, entityType })}
      />
    </>
  );
}
