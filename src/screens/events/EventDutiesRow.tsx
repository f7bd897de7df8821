import { useNavigation } from '@react-navigation/native';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';
import { ListRow } from '../../components/lists/ListRow';
import { IconTile } from '../../components/media/IconTile';
import { useCollection } from '../../hooks/useFirestore';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { describeCoverage } from '../volunteers/CoverageBar';

/** Opens the event's duties for an administrator, and a volunteer's own duties otherwise. */
export function EventDutiesRow({ eventId }: { eventId: string }): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { isAdmin } = useSession();
  const { data: duties } = useCollection(
    'duties',
    isAdmin ? { where: [['eventId', '==', eventId]] } : null,
  );
  return (
    <ListRow
      leading={<IconTile icon={Hand} size={40} />}
      title={t(isAdmin ? 'events.detail.duties' : 'account.more.myDuties')}
      subtitle={duties && describeCoverage(t, duties)}
      onPress={() => (isAdmin ? navigate('Volunteers', { eventId }) : navigate('MyDuties'))}
    />
  );
}
