import type { Duty } from '@kinlatch/domain/entities/volunteers';
import { hasDutyBegun, hasDutyEnded } from '@kinlatch/domain/rules/duties';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Button } from '../../components/buttons/Button';
import { Row } from '../../components/layout/Stack';
import { useNow } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { DeclineDutySheet } from './DeclineDutySheet';
import { DutyStatusButton } from './DutyStatusButton';

interface OwnDutyButtonsProps {
  /** A pending duty of the signed-in user. */
  duty: Duty;
  isCompact?: boolean;
}

export function OwnDutyButtons({ duty, isCompact }: OwnDutyButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { settings } = useSession().organisation;
  const now = useNow();
  const [isDeclineOpen, setIsDeclineOpen] = useState(false);
  const hasBegun = hasDutyBegun(duty, settings, now);
  const hasEnded = hasDutyEnded(duty, now);
  const needsAnswer = duty.status === 'assigned' && !hasEnded;
  // A compact row has room for two buttons. The duty's page always offers to decline.
  const canDecline = isCompact ? !hasBegun : !hasEnded;
  const size = { isCompact, isFlexible: true };

  function openStation(): void {
    navigate('Tabs', { screen: 'StationTab', params: { eventId: duty.eventId } }, { pop: true });
  }

  return (
    <Row gap={8} isWrapping>
      {needsAnswer && (
        <DutyStatusButton
          {...size}
          duty={duty}
          status="confirmed"
          label={t('volunteers.actions.confirm')}
        />
      )}
      {hasBegun && !hasEnded && (
        <Button
          {...size}
          variant={needsAnswer ? 'tinted' : 'primary'}
          label={t('volunteers.actions.openStation')}
          onPress={openStation}
        />
      )}
      {hasBegun && !needsAnswer && (
        <DutyStatusButton
          {...size}
          variant="tinted"
          duty={duty}
          status="done"
          label={t('volunteers.actions.markDone')}
        />
      )}
      {canDecline && (
        <Button
          {...size}
          variant="neutral"
          label={t('volunteers.actions.decline')}
          onPress={() => setIsDeclineOpen(true)}
        />
      )}
      {isDeclineOpen && <DeclineDutySheet duty={duty} onClose={() => setIsDeclineOpen(false)} />}
    </Row>
  );
}
