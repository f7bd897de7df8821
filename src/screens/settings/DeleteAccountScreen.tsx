import Baby from 'lucide-react-native/icons/baby';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import UserRound from 'lucide-react-native/icons/user-round';
import Users from 'lucide-react-native/icons/users';
import { type ReactElement, useSyncExternalStore } from 'react';
import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { Screen } from '../../components/layout/Screen';
import { ListGroup } from '../../components/lists/ListGroup';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { useConfirmation } from '../../components/sheets/ConfirmationProvider';
import { useOwnMemberships } from '../../hooks/useMemberships';
import { useServices } from '../../hooks/useServices';
import { useStoredValue } from '../../hooks/useStoredValue';
import { useTranslation } from '../../i18n/use-translation';
import { readQueue } from '../../services/queue/queue-storage';
import { ACCOUNT_KEY } from '../../services/storage/device-keys';
import { ErrorBanner } from '../shared/ErrorBanner';
import { OfflineBanner } from '../shared/OfflineBanner';
import { TopicRow } from './TopicRow';
import { useAccountDeletion } from './useAccountDeletion';

const TOPICS = {
  signIn: { icon: UserRound, tone: 'danger' },
  memberships: { icon: Users, tone: 'danger' },
  contacts: { icon: Baby, tone: 'neutral' },
  audit: { icon: ScrollText, tone: 'neutral' },
} as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const { storage } = useServices();
  const [account] = useStoredValue(ACCOUNT_KEY);
  const requestConfirmation = useConfirmation();
  const { deleteAccount, isRunning, error } = useAccountDeletion();
  const memberships = useOwnMemberships();
  // Only this account can send its queue, so deleting it first would lose those check-ins.
  const hasUnsentItems = useSyncExternalStore(storage.subscribe, () =>
    memberships.data
      ?.filter(({ status }) => status === 'active')
      .flatMap(membership => readQueue(storage, membership))
      .some(({ status }) => status === 'pending'),
  );

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.deleteAccount.confirmTitle'),
      message: t('settings.deleteAccount.confirmMessage'),
      confirmLabel: t('settings.deleteAccount.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await deleteAccount();
    }
  }

  function renderTopic(topic: keyof typeof TOPICS): ReactElement {
    return (
      <TopicRow
        {...TOPICS[topic]}
        title={t(`settings.deleteAccount.topics.${topic}.title`)}
        body={t(`settings.deleteAccount.topics.${topic}.body`)}
      />
    );
  }

  return (
    <Screen
      title={t('settings.deleteAccount.title')}
      footer={
        <>
          <ErrorBanner
            error={error ?? memberships.error}
            onRetry={error ? deleteAccount : memberships.retry}
          />
          <Button
            label={t('settings.deleteAccount.title')}
            variant="danger"
            isBusy={isRunning}
            isDisabled={hasUnsentItems !== false}
            onPress={confirmDeletion}
          />
        </>
      }
    >
      <OfflineBanner />
      {hasUnsentItems && (
        <Banner
          tone="warning"
          icon={CloudUpload}
          title={t('settings.deleteAccount.unsentTitle')}
          message={t('settings.deleteAccount.unsentMessage')}
        />
      )}
      <Banner
        tone="danger"
        icon={TriangleAlert}
        title={t('settings.deleteAccount.heading')}
        message={t('settings.deleteAccount.introduction', { email: account?.email })}
      />
      <SectionHeader title={t('settings.deleteAccount.sections.deleted')} />
      <ListGroup>
        {renderTopic('signIn')}
        {renderTopic('memberships')}
      </ListGroup>
      <SectionHeader title={t('settings.deleteAccount.sections.kept')} />
      <ListGroup>
        {renderTopic('contacts')}
        {renderTopic('audit')}
      </ListGroup>
    </Screen>
  );
}
