import type { PickupPass } from '@kinlatch/domain/entities/family';
import { formatPin, getPassState, listWaitingNames } from '@kinlatch/domain/rules/passes';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '../../components/lists/Card';
import { useFormatters } from '../../hooks/useFormatters';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';
import { QrCard } from './QrCard';
import { UnusablePass } from './UnusablePass';

export function PassCard({
  pass,
  showsEventName,
}: {
  pass: PickupPass;
  showsEventName: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatList } = useFormatters();
  const state = getPassState(pass, useNow());
  return state === 'active' ? (
    <QrCard
      payload={{ kind: 'pickup', qrToken: pass.qrToken }}
      caption={joinDetails(
        showsEventName ? pass.eventName : t('family.pass.title'),
        formatList(listWaitingNames(pass)),
      )}
      headline={formatPin(pass.pin)}
      hint={t('family.pass.cardHint')}
      onPress={() => navigate('Pass', { passId: pass.id })}
    />
  ) : (
    <Card>
      <UnusablePass pass={pass} state={state} iconSize={52} />
    </Card>
  );
}
