import type { AuditEntry } from '@kinlatch/domain/entities/audit-entry';
import type { ReactElement } from 'react';
import { ListSkeleton } from '../../components/feedback/Skeleton';
import { ListGroup } from '../../components/lists/ListGroup';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { useFormatters } from '../../hooks/useFormatters';
import { type TextKey, useTranslation } from '../../i18n/use-translation';
import { QueryView } from '../shared/QueryView';
import { type FieldChange, listFieldChanges } from './audit-fields';
import { formatAuditValue, type ValueContext } from './audit-values';
import { ChangeRow } from './ChangeRow';
import { FactRow } from './FactRow';
import { useAuditNames } from './useAuditNames';

function getTitleKey({ before, after }: AuditEntry): TextKey {
  if (before === null) {
    return 'audit.detail.recorded';
  }
  return after === null ? 'audit.detail.removed' : 'audit.detail.changes';
}

export function AuditChanges({ entry }: { entry: AuditEntry }): ReactElement | null {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const changes = listFieldChanges(entry);
  const namesQuery = useAuditNames(changes);

  function renderChange(change: FieldChange, names: ValueContext['names']): ReactElement {
    const { field } = change;
    const context = { t, formatters, names, entityType: entry.entityType };
    const label = t(`audit.fields.${field}`);
    const before = formatAuditValue(context, field, change.before, 'before');
    const after = formatAuditValue(context, field, change.after, 'after');
    // A field that only one snapshot has is a fact, not a change.
    return change.before === undefined || entry.after === null ? (
      <FactRow key={field} label={label} value={entry.after === null ? before : after} />
    ) : (
      <ChangeRow key={field} label={label} before={before} after={after} />
    );
  }

  return changes.length === 0 ? null : (
    <>
      <SectionHeader title={t(getTitleKey(entry))} />
      <QueryView query={namesQuery} skeleton={<ListSkeleton rowCount={2} />}>
        {names => <ListGroup>{changes.map(change => renderChange(change, names))}</ListGroup>}
      </QueryView>
    </>
  );
}
