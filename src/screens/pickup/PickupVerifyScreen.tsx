import { isPickupRefusal } from '@kinlatch/domain/contracts/pickup-verification';
import { getFullName } from '@kinlatch/domain/entities/participant';
import { sortByKey } from '@kinlatch/domain/lists';
import { listPreselectedIds } from '@kinlatch/domain/rules/pickup-codes';
import IdCard from 'lucide-react-native/icons/id-card';
import ShieldX from 'lucide-react-native/icons/shield-x';
import { type ReactElement, useState } from 'react';
import { ConfirmationSlider } from '../../components/buttons/ConfirmationSlider';
import { Banner } from '../../components/feedback/Banner';
import { useToastDismissal } from '../../components/feedback/ToastProvider';
import { useAnnouncement } from '../../components/feedback/use-announcement';
import { Screen } from '../../components/layout/Screen';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { Text } from '../../components/text/Text';
import { useAction } from '../../hooks/useAction';
import { useFormatters } from '../../hooks/useFormatters';
import { useGroupFilter } from '../../hooks/useGroupFilter';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePhotoUri } from '../../hooks/usePhotoUri';
import { useResultFeedback } from '../../hooks/useResultFeedback';
import { useTranslation } from '../../i18n/use-translation';
import type { ScreenProps } from '../../types/navigation';
import { toggleItem } from '../../utils/toggle-item';
import { ErrorBanner } from '../shared/ErrorBanner';
import { PersonAvatar } from '../shared/PersonAvatar';
import { CollectorCard } from './CollectorCard';
import { ConnectBanner } from './ConnectBanner';
import { RestrictionNotice } from './RestrictionNotice';
import { useVisitFormatter } from './useVisitFormatter';

/** Longer lists of names do not fit the slider, which then gives a count. */
const MAX_SLIDER_NAMES_LENGTH = 20;

export function PickupVerifyScreen({
  navigation,
  route,
}: ScreenProps<'PickupVerify'>): ReactElement {
  const { credential, verification } = route.params;
  const { collector, participants, deniedParticipants } = verification;
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const formatVisit = useVisitFormatter();
  const isOnline = useIsOnline();
  const photoUri = usePhotoUri(collector.photoId);
  const release = useAction('releaseParticipants');
  const reportResult = useResultFeedback();
  useToastDismissal();
  const [groupId] = useGroupFilter();
  const preselectedIds = listPreselectedIds(participants, credential, groupId);
  const [selectedIds, setSelectedIds] = useState(preselectedIds);
  // Preselected participants come first, so that their photos are in view without scrolling.
  const rows = sortByKey(participants, ({ attendanceId }) =>
    preselectedIds.includes(attendanceId) ? 0 : 1,
  );
  const selected = participants.filter(({ attendanceId }) => selectedIds.includes(attendanceId));
  const names = formatList(selected.map(({ firstName }) => firstName));
  const hasRestriction = participants.some(({ restrictions }) => restrictions.length > 0);
  const rowCount = participants.length + deniedParticipants.length + Number(hasRestriction);
  useAnnouncement(`${t('pickup.verify.authorised')}, ${collector.name}`);

  function getSliderLabel(): string {
    if (selected.length === 0) {
      return t('pickup.verify.chooseFirst');
    }
    return names.length > MAX_SLIDER_NAMES_LENGTH
      ? t('pickup.verify.slideCount', { count: selected.length })
      : t('pickup.verify.slide', { names });
  }

  async function releaseSelected(): Promise<void> {
    const attendanceIds = selected.map(({ attendanceId }) => attendanceId);
    const result = await release.run({ credential, attendanceIds });
    if (!navigation.isFocused()) {
      reportResult(result, t('pickup.complete.title', { names, count: selected.length }));
    } else if (result.isSuccess) {
      navigation.replace('PickupComplete', {
        outcome: 'released',
        collectorName: collector.name,
        participants: selected,
      });
    } else if (isPickupRefusal(result.error)) {
      navigation.replace('PickupRefused', { refusal: result.error });
    }
  }

  return (
    <Screen
      title={t('pickup.verify.title')}
      backIcon="close"
      footer={
        <>
          <ConnectBanner message={t('pickup.verify.offline')} />
          <ErrorBanner error={isOnline ? release.error : undefined} onRetry={releaseSelected} />
          {photoUri === null ? (
            <Banner tone="warning" icon={IdCard} message={t('pickup.verify.checkId')} />
          ) : (
            <Text variant="secondary" color="muted" align="center" maxFontSizeMultiplier={1.3}>
              {t('pickup.verify.checkPhoto')}
            </Text>
          )}
          <ConfirmationSlider
            label={getSliderLabel()}
            accessibilityLabel={
              selected.length === 0 ? getSliderLabel() : t('pickup.verify.release', { names })
            }
            isDisabled={selected.length === 0 || !isOnline}
            onConfirm={releaseSelected}
          />
        </>
      }
    >
      <RestrictionNotice participants={participants} />
      {deniedParticipants.length > 0 && (
        <Banner
          tone="danger"
          icon={ShieldX}
          message={t('pickup.verify.denied', {
            collectorName: collector.name,
            names: formatList(deniedParticipants.map(({ firstName }) => firstName)),
          })}
        />
      )}
      <CollectorCard collector={collector} photoUri={photoUri} isCompact={rowCount > 2} />
      <SectionHeader title={t('pickup.verify.collecting')} />
      <ListGroup>
        {rows.map(participant => (
          <ListRow
            key={participant.attendanceId}
            leading={
              <PersonAvatar
                name={getFullName(participant)}
                photoId={participant.photoId}
                size={64}
              />
            }
            title={getFullName(participant)}
            subtitle={formatVisit(participant)}
            selection={{ role: 'checkbox', isSelected: selected.includes(participant) }}
            isDisabled={release.isRunning}
            onPress={() => setSelectedIds(toggleItem(selectedIds, participant.attendanceId))}
          />
        ))}
      </ListGroup>
    </Screen>
  );
}
