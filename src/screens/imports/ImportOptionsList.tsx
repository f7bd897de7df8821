import type { ImportPlan } from '@kinlatch/domain/entities/roster-import';
import {
  type ImportOptions,
  listInviteeEmails,
  type RowDecisions,
} from '@kinlatch/domain/rules/roster-import';
import { type ReactElement, useMemo } from 'react';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../i18n/use-translation';

interface ImportOptionsListProps {
  plan: ImportPlan;
  decisions: RowDecisions;
  options: ImportOptions;
  onChange: (options: ImportOptions) => void;
}

/** The groups that the import creates, and the options that apply to this file. */
export function ImportOptionsList({
  plan: { rows, newGroupNames },
  decisions,
  options,
  onChange,
}: ImportOptionsListProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { uncoveredCount, inviteeCount } = useMemo(
    () => ({
      uncoveredCount: rows.filter(({ lacksEmergencyContact }) => lacksEmergencyContact).length,
      inviteeCount: new Set(rows.flatMap(row => listInviteeEmails(row, decisions[row.rowNumber])))
        .size,
    }),
    [rows, decisions],
  );
  if (uncoveredCount + inviteeCount + newGroupNames.length === 0) {
    return null;
  }
  return (
    <ListGroup>
      {newGroupNames.length > 0 && (
        <ListRow
          title={t('imports.review.newGroups', { count: newGroupNames.length })}
          subtitle={formatList(newGroupNames)}
        />
      )}
      {uncoveredCount > 0 && (
        <SwitchRow
          title={t('imports.review.useGuardian')}
          subtitle={t('imports.review.useGuardianHint', { count: uncoveredCount })}
          isOn={options.usesGuardianAsEmergencyContact}
          onChange={isOn => onChange({ ...options, usesGuardianAsEmergencyContact: isOn })}
        />
      )}
      {inviteeCount > 0 && (
        <SwitchRow
          title={t('imports.review.invite')}
          subtitle={t('imports.review.inviteHint', { count: inviteeCount })}
          isOn={options.sendsInvitations}
          onChange={isOn => onChange({ ...options, sendsInvitations: isOn })}
        />
      )}
    </ListGroup>
  );
}
