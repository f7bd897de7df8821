import { LANGUAGES } from '@kinlatch/domain/entities/user';
import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Languages from 'lucide-react-native/icons/languages';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Logo } from '../../components/illustrations/Logo';
import { Screen } from '../../components/layout/Screen';
import { Stack } from '../../components/layout/Stack';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { IconTile } from '../../components/media/IconTile';
import { Text } from '../../components/text/Text';
import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { useStoredValue } from '../../hooks/useStoredValue';
import { useTranslation } from '../../i18n/use-translation';
import { LANGUAGE_KEY, type LanguagePreference } from '../../services/storage/device-keys';
import { joinDetails } from '../../utils/join-details';
import { OrganisationLogo } from '../shared/OrganisationLogo';
import { PersonAvatar } from '../shared/PersonAvatar';
import { AccountSection } from './AccountSection';
import { OptionRow } from './OptionRow';
import { ThemePicker } from './ThemePicker';

const LANGUAGE_PREFERENCES: LanguagePreference[] = ['system', ...LANGUAGES];

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { appVersion } = useServices().device;
  const { organisation, membership, isAdmin } = useSession();
  const [languagePreference, setLanguagePreference] = useStoredValue(LANGUAGE_KEY);
  const { displayName, photoId, role } = membership;

  return (
    <Screen title={t('common.tabs.settings')}>
      <ListGroup>
        <ListRow
          leading={<PersonAvatar name={displayName} photoId={photoId} size={60} />}
          title={displayName}
          subtitle={joinDetails(t(`common.roles.${role}`), organisation.name)}
          onPress={() => navigate('Profile')}
        />
      </ListGroup>
      {isAdmin && (
        <>
          <SectionHeader title={t('settings.sections.organisation')} />
          <ListGroup>
            <ListRow
              leading={<OrganisationLogo organisation={organisation} size={36} />}
              title={t('settings.branding.title')}
              subtitle={t('settings.branding.summary')}
              onPress={() => navigate('Branding')}
            />
            <ListRow
              leading={<IconTile icon={SlidersHorizontal} size={36} />}
              title={t('settings.organisation.title')}
              subtitle={t('settings.organisation.summary')}
              onPress={() => navigate('OrganisationSettings')}
            />
          </ListGroup>
        </>
      )}
      <SectionHeader title={t('settings.sections.preferences')} />
      <ListGroup>
        <ListRow
          leading={<IconTile icon={Bell} size={36} />}
          title={t('settings.notifications.title')}
          onPress={() => navigate('NotificationSettings')}
        />
        <OptionRow
          icon={Languages}
          title={t('settings.language.title')}
          options={LANGUAGE_PREFERENCES.map(value => ({
            value,
            label: t(`settings.language.${value}`),
          }))}
          value={languagePreference}
          onChange={setLanguagePreference}
        />
        <ThemePicker />
      </ListGroup>
      <AccountSection />
      <Stack gap={8} align="center" style={styles.version}>
        <Logo size={36} />
        <Text variant="caption" color="muted">
          {t('settings.version', { version: appVersion })}
        </Text>
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ version: { paddingTop: 12 } });
