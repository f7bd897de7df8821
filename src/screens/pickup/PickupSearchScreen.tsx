import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { useTranslation } from '../../i18n/use-translation';
import { ParticipantChooser } from './ParticipantChooser';

export function PickupSearchScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('pickup.search.title')} layout="fixed">
      <ParticipantChooser />
    </Screen>
  );
}
