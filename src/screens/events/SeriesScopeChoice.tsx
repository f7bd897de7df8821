import type { SeriesScope } from '@kinlatch/domain/contracts/events';
import type { OrgEvent } from '@kinlatch/domain/entities/event';
import type { ReactElement } from 'react';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { useFormatters } from '../../hooks/useFormatters';
import { useTranslation } from '../../i18n/use-translation';

const SCOPES: readonly SeriesScope[] = ['single', 'following'];

interface SeriesScopeChoiceProps {
  event: OrgEvent;
  value: SeriesScope;
  onChange: (scope: SeriesScope) => void;
}

export function SeriesScopeChoice({
  event,
  value,
  onChange,
}: SeriesScopeChoiceProps): ReactElement {
  const { t } = useTranslation();
  const date = useFormatters().formatInstant(event.startsAt, 'weekdayDate');
  return (
    <ListGroup>
      {SCOPES.map(scope => (
        <ListRow
          key={scope}
          title={t(`events.scope.${scope}.title`)}
          subtitle={t(`events.scope.${scope}.subtitle`, { date })}
          selection={{ role: 'radio', isSelected: scope === value }}
          onPress={() => onChange(scope)}
        />
      ))}
    </ListGroup>
  );
}
