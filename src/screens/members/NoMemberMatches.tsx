import type { ReactElement } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { useTranslation } from '../../i18n/use-translation';

export function NoMemberMatches({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="search"
      title={t('common.noResults.title')}
      message={t('members.filters.noMatches')}
      action={{ variant: 'tinted', label: t('members.filters.clear'), onPress: onClear }}
    />
  );
}
