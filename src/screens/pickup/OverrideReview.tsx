import { getOverrideRequestStatus, type OverrideRequest } from '@kinlatch/domain/entities/pickup';
import { listAuthorisedCollectors } from '@kinlatch/domain/rules/collectors';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactElement } from 'react';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { Screen } from '../../components/layout/Screen';
import { useFormatters } from '../../hooks/useFormatters';
import { useStaffMembers } from '../../hooks/useMemberships';
import { useNow, useToday } from '../../hooks/useNow';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { OfflineBanner } from '../shared/OfflineBanner';
import { AdministratorSection } from './AdministratorSection';
import { ContactSection } from './ContactSection';
import { RequestActions } from './RequestActions';
import { RequestStatusCard } from './RequestStatusCard';
import { RequestSummary } from './RequestSummary';
import { SubjectRestrictions } from './SubjectRestrictions';
import { usePickupExit } from './usePickupExit';
import type { PickupSubject } from './usePickupSubject';

interface OverrideReviewProps {
  request: OverrideRequest;
  subject: PickupSubject;
}

export function OverrideReview({ request, subject }: OverrideReviewProps): ReactElement {
  const { participant, contacts } = subject;
  const { firstName } = participant;
  const { t } = useTranslation();
  const { isAdmin, userId } = useSession();
  const { formatTime } = useFormatters();
  const { exitPickup } = usePickupExit();
  const collectors = listAuthorisedCollectors(contacts, useToday());
  const status = getOverrideRequestStatus(request, useNow());
  const requesters = (useStaffMembers().data ?? [])
    .filter(member => member.userId === request.requestedBy)
    .map(member => ({
      ...member,
      name: member.displayName,
      relation: t(`common.roles.${member.role}`),
    }));
  const isPending = status === 'pending';

  return (
    <Screen
      title={t('pickup.review.title')}
      backIcon="close"
      footer={
        isPending && (isAdmin || request.requestedBy === userId) ? (
          <RequestActions request={request} firstName={firstName} />
        ) : (
          <Button label={t('common.done')} onPress={exitPickup} />
        )
      }
    >
      {isPending && <OfflineBanner message={t('pickup.review.offline')} />}
      {isPending && isAdmin ? (
        <Banner
          tone="warning"
          icon={Hourglass}
          title={t('pickup.review.decideTitle')}
          message={t('pickup.review.decideMessage', { time: formatTime(request.expiresAt) })}
        />
      ) : (
        <RequestStatusCard request={request} status={status} firstName={firstName} />
      )}
      <SubjectRestrictions {...subject} />
      {isPending && !isAdmin && <AdministratorSection {...subject} />}
      <RequestSummary
        request={request}
        participant={participant}
        authorisedCollectors={collectors}
      />
      {isPending && isAdmin && (
        <>
          <ContactSection title={t('pickup.contacts.collectors')} contacts={collectors} />
          <ContactSection title={t('pickup.contacts.requester')} contacts={requesters} />
        </>
      )}
      {!isAdmin && (status === 'declined' || status === 'expired') && (
        <AdministratorSection {...subject} />
      )}
    </Screen>
  );
}
