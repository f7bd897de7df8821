import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Touchable } from '../../components/buttons/Touchable';
import { Skeleton, SkeletonBlock } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { useFamily, useIsCollector } from '../../hooks/useFamily';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { RADII } from '../../themes/tokens';
import { joinDetails } from '../../utils/join-details';
import { InboxButton } from '../inbox/InboxButton';
import { OfflineBanner } from '../shared/OfflineBanner';
import { PersonAvatar } from '../shared/PersonAvatar';
import { QueryView } from '../shared/QueryView';
import { FamilyOverviewView } from './FamilyOverviewView';
import { NoChildren } from './NoChildren';

const CARD_HEIGHTS = [118, 94, 94];

export function MyChildrenScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { organisation, membership } = useSession();
  const { formatDate } = useFormatters();
  const familyQuery = useFamily();
  const isCollector = useIsCollector();
  const today = useToday();
  const { role, displayName, photoId } = membership;

  const skeleton = (
    <Skeleton>
      {CARD_HEIGHTS.map((height, index) => (
        <SkeletonBlock key={index} height={height} radius={RADII.card} />
      ))}
    </Skeleton>
  );

  return (
    <Screen
      title={t(role === 'pickup_contact' ? 'family.titleForContact' : 'family.title')}
      subtitle={joinDetails(organisation.name, formatDate(today, 'weekdayDate'))}
      headerRight={
        <>
          {role === 'pickup_contact' && <InboxButton />}
          {role === 'parent' && (
            <Touchable label={t('family.profile')} hitSlop={2} onPress={() => navigate('Profile')}>
              <PersonAvatar name={displayName} photoId={photoId} />
            </Touchable>
          )}
        </>
      }
    >
      {familyQuery.data && <OfflineBanner message={t('family.offline')} />}
      {isCollector ? (
        <QueryView query={familyQuery} skeleton={skeleton}>
          {family =>
            family.children.length === 0 ? <NoChildren /> : <FamilyOverviewView family={family} />
          }
        </QueryView>
      ) : (
        <NoChildren />
      )}
    </Screen>
  );
}
