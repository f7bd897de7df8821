import { isStaffRole } from '@kinlatch/domain/entities/membership';
import Hand from 'lucide-react-native/icons/hand';
import type { ReactElement } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { IconTile } from '../../components/media/IconTile';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { OfflineBanner } from '../shared/OfflineBanner';
import { QueryScreen } from '../shared/QueryScreen';
import { LinkedChildren } from './LinkedChildren';
import { MemberContactRows } from './MemberContactRows';
import { MemberHeading } from './MemberHeading';
import { MemberRoleRow } from './MemberRoleRow';
import { MemberStatusBanner } from './MemberStatusBanner';
import { PendingInvitationButtons } from './PendingInvitationButtons';
import { SuspensionButton } from './SuspensionButton';
import { useMember } from './useMember';

export function MemberDetailScreen({
  navigation,
  route,
}: ScreenProps<'MemberDetail'>): ReactElement {
  const { userId } = route.params;
  const { t } = useTranslation();
  const session = useSession();
  const query = useMember(userId);

  return (
    <QueryScreen title={t('members.detail.title')} query={query}>
      {membership => (
        <Screen
          footer={
            membership.status === 'invited' ? (
              <PendingInvitationButtons membership={membership} />
            ) : (
              // The key drops a failed request once its change arrives, so that Retry cannot reverse it.
              userId !== session.userId && (
                <SuspensionButton key={membership.status} membership={membership} />
              )
            )
          }
        >
          <OfflineBanner />
          <MemberHeading membership={membership} />
          <MemberStatusBanner membership={membership} />
          <MemberContactRows membership={membership} />
          <ListGroup>
            <MemberRoleRow membership={membership} />
            {isStaffRole(membership.role) && (
              <ListRow
                leading={<IconTile icon={Hand} />}
                title={t('members.detail.serving')}
                onPress={() => navigation.navigate('VolunteerDetail', { userId }, { pop: true })}
              />
            )}
          </ListGroup>
          <LinkedChildren userId={userId} />
        </Screen>
      )}
    </QueryScreen>
  );
}
