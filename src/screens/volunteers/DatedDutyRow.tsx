import type { Duty } from '@kinlatch/domain/entities/volunteers';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ListRow } from '../../components/lists/ListRow';
import { useTranslation } from '../../i18n/use-translation';
import { DateTile } from '../events/DateTile';
import { getDutyBadge } from './duty-badges';
import { useDutyText } from './useDutyText';

interface DatedDutyRowProps {
  duty: Duty;
  /** Replaces the status badge. */
  trailing?: ReactNode;
}

/** A duty in a list that spans several events. It opens the duty's page. */
export function DatedDutyRow({ duty, trailing }: DatedDutyRowProps): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatStart } = useDutyText();
  const isInactive = duty.status === 'done' || duty.status === 'cancelled';
  return (
    <ListRow
      leading={<DateTile instant={duty.eventStartsAt} tone={isInactive ? 'neutral' : 'primary'} />}
      title={duty.title}
      subtitle={`${duty.eventName}\n${formatStart(duty.eventStartsAt)}`}
      badge={trailing ? undefined : getDutyBadge(t, duty)}
      trailing={trailing}
      hasChevron={false}
      onPress={() => navigate('DutyDetail', { dutyId: duty.id })}
    />
  );
}
