import { getPassState } from '@kinlatch/domain/rules/passes';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useToast } from '../../components/feedback/ToastProvider';
import { useCurrentEvents } from '../../hooks/useCurrentEvents';
import { useFamily } from '../../hooks/useFamily';
import { useOwnChildren } from '../../hooks/useOwnChildren';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { getErrorText } from '../../i18n/error-text';
import { useTranslation } from '../../i18n/use-translation';
import type { NotificationTarget } from '../../services/device/notification-service';
import { fetchDocument } from '../../services/firebase/firestore-access';
import { captureResult } from '../../services/firebase/request-error';
import { getCorrectedTime } from '../../services/time/server-clock';
import { getAlertRoute } from '../home/alert-route';

/** Returns a function that opens what a notification of the open organisation refers to. */
export function useOpenTarget(): (target: NotificationTarget) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const services = useServices();
  const { firestore } = services.firebase;
  const { orgId, isStaff, membership } = useSession();
  const ownChildren = useOwnChildren().data;
  const passes = useFamily().data?.passes ?? [];
  const currentEvents = useCurrentEvents().data;

  function openChildrenTab(): void {
    navigation.navigate('Tabs', { screen: 'ChildrenTab' }, { pop: true });
  }

  /** A locked or expired pass takes precedence over the profile, since that is where it is renewed. */
  function openParticipant(participantId: string): void {
    const unusablePass = passes.find(
      pass =>
        pass.children.some(({ id }) => id === participantId) &&
        getPassState(pass, getCorrectedTime(services)) !== 'active',
    );
    if (unusablePass) {
      return navigation.navigate('Pass', { passId: unusablePass.id });
    }

    const isGuardian =
      ownChildren?.some(({ id }) => id === participantId) ?? membership.role === 'parent';
    return isStaff || isGuardian
      ? navigation.navigate('ParticipantDetail', { participantId })
      : openChildrenTab();
  }

  /** A guardian's notification about an event that is still to come is its arrival reminder, which leads to self check-in. */
  function openEvent(eventId: string): void {
    const event = currentEvents?.find(({ id }) => id === eventId);
    const isPending = event?.cancelledAt === null && event.endsAt >= getCorrectedTime(services);
    if (!isPending || !ownChildren?.length) {
      return navigation.navigate('EventDetail', { eventId });
    }
    return isStaff ? navigation.navigate('MyChildren') : openChildrenTab();
  }

  async function openAlert(alertId: string): Promise<void> {
    const result = await captureResult(fetchDocument(firestore, orgId, 'alerts', alertId));
    if (!result.isSuccess) {
      showToast({ message: getErrorText(t, result.error), isError: true });
      return;
    }
    const alert = result.output;
    if (alert?.status === 'open') {
      const { name, params } = getAlertRoute(alert);
      navigation.dispatch(CommonActions.navigate(name, params));
      return;
    }
    showToast({ message: t('inbox.alertResolved') });
    if (alert) {
      openParticipant(alert.participantId);
    }
  }

  return async ({ refType, refId }) => {
    switch (refType) {
      case 'participant':
        return openParticipant(refId);
      case 'event':
        return openEvent(refId);
      case 'duty':
        return isStaff ? navigation.navigate('DutyDetail', { dutyId: refId }) : openChildrenTab();
      case 'alert':
        return isStaff ? openAlert(refId) : openChildrenTab();
      case 'announcement':
        return navigation.navigate('Announcement', { announcementId: refId });
      case 'pickupCode':
        return navigation.navigate('Pass');
      case 'invitation':
        return navigation.navigate('OrgPicker');
    }
  };
}
