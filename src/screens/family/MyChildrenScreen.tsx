import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { useFamily, useIsCollector } from '../../hooks/useFamily';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';
import { InboxButton } from '../inbox/InboxButton';
import { UrgentMessageBanner } from '../inbox/UrgentMessageBanner';
import { OfflineBanner } from '../shared/OfflineBanner';
import { ProfileButton } from '../shared/ProfileButton';
import { QueryView } from '../shared/QueryView';
import { FamilyOverviewView } from './FamilyOverviewView';
import { MyChildrenSkeleton } from './MyChildrenSkeleton';
import { NoChildren } from './NoChildren';

export function MyChildrenScreen(): ReactElement {
  const { t } = useTranslation();
  const { organisation, membership } = useSession();
  const { formatDate } = useFormatters();
  const familyQuery = useFamily();
  const isCollector = useIsCollector();
  const today = useToday();
  const { role } = membership;

  return (
    <Screen
      title={t(role === 'pickup_contact' ? 'family.titleForContact' : 'family.title')}
      subtitle={joinDetails(organisation.name, formatDate(today, 'weekdayDate'))}
      headerRight={
        <>
          {role === 'pickup_contact' && <InboxButton />}
          {role === 'parent' && <ProfileButton />}
        </>
      }
    >
      <UrgentMessageBanner />
      {familyQuery.data && <OfflineBanner message={t('family.offline')} />}
      {isCollector ? (
        <QueryView query={familyQuery} skeleton={<MyChildrenSkeleton />}>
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
