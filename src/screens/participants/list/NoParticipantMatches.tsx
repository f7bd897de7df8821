import type { ReactElement } from 'react';
import { EmptyState } from '../../../components/feedback/EmptyState';
import type { IllustrationName } from '../../../components/illustrations/drawings';
import { useTranslation } from '../../../i18n/use-translation';
import type { RosterStatus } from './filter-participants';

const ILLUSTRATIONS: Record<RosterStatus | 'search', IllustrationName> = {
  search: 'search',
  active: 'blocks',
  needsContacts: 'shield',
  archived: 'clipboard',
};

interface NoParticipantMatchesProps {
  cause: RosterStatus | 'search';
  onReset: () => void;
}

export function NoParticipantMatches({ cause, onReset }: NoParticipantMatchesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration={ILLUSTRATIONS[cause]}
      title={t(`participants.noMatches.${cause}.title`)}
      message={t(`participants.noMatches.${cause}.message`)}
      action={{ label: t('participants.noMatches.reset'), variant: 'tinted', onPress: onReset }}
    />
  );
}
