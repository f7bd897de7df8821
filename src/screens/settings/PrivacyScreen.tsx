import Archive from 'lucide-react-native/icons/archive';
import Baby from 'lucide-react-native/icons/baby';
import Cloud from 'lucide-react-native/icons/cloud';
import Eye from 'lucide-react-native/icons/eye';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Smartphone from 'lucide-react-native/icons/smartphone';
import UserRound from 'lucide-react-native/icons/user-round';
import { type ReactElement, useContext } from 'react';
import { EmptyState } from '../../components/feedback/EmptyState';
import { Screen } from '../../components/layout/Screen';
import { ListGroup } from '../../components/lists/ListGroup';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { SessionContext } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { formatDays } from './format-duration';
import { TopicRow } from './TopicRow';

const TOPIC_ICONS = {
  account: UserRound,
  children: Baby,
  audit: ScrollText,
  phone: Smartphone,
  access: Eye,
  medical: HeartPulse,
  location: MapPin,
  services: Cloud,
  retention: Archive,
};

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const organisation = useContext(SessionContext)?.organisation;
  const retentionPeriod =
    organisation &&
    t('settings.privacy.retentionPeriod', {
      organisationName: organisation.name,
      duration: formatDays(t, organisation.settings.retentionDays),
    });

  function renderTopic(topic: keyof typeof TOPIC_ICONS, detail?: string): ReactElement {
    const body = t(`settings.privacy.topics.${topic}.body`);
    return (
      <TopicRow
        icon={TOPIC_ICONS[topic]}
        title={t(`settings.privacy.topics.${topic}.title`)}
        body={detail ? `${body} ${detail}` : body}
      />
    );
  }

  return (
    <Screen title={t('settings.privacy.title')}>
      <EmptyState
        illustration="shield"
        title={t('settings.privacy.heading')}
        message={t('settings.privacy.introduction')}
      />
      <SectionHeader title={t('settings.privacy.sections.stored')} />
      <ListGroup>
        {renderTopic('account')}
        {renderTopic('children')}
        {renderTopic('audit')}
        {renderTopic('phone')}
      </ListGroup>
      <SectionHeader title={t('settings.privacy.sections.protected')} />
      <ListGroup>
        {renderTopic('access')}
        {renderTopic('medical')}
        {renderTopic('location')}
        {renderTopic('services')}
        {renderTopic('retention', retentionPeriod)}
      </ListGroup>
    </Screen>
  );
}
