import { PREFERENCE_BY_KIND } from '@kinlatch/domain/rules/notifications';
import type { ReactElement } from 'react';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { Screen } from '../../components/layout/Screen';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow, type ListRowProps } from '../../components/lists/ListRow';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { IconTile } from '../../components/media/IconTile';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { KIND_APPEARANCES } from '../inbox/notification-appearance';
import { NotificationPermissionBanner } from '../inbox/NotificationPermissionBanner';
import { OfflineBanner } from '../shared/OfflineBanner';
import { Footnote } from './Footnote';
import { LocationSection } from './LocationSection';
import { usePreferenceEditor } from './usePreferenceEditor';

export function NotificationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const { isStaff } = useSession();
  const { preferences, isDisabled, savePreferences } = usePreferenceEditor();

  function describeKind(kind: keyof typeof KIND_APPEARANCES): ListRowProps {
    return {
      leading: <IconTile {...KIND_APPEARANCES[kind]} size={36} />,
      title: t(`settings.notifications.kinds.${kind}.title`),
      subtitle: t(`settings.notifications.kinds.${kind}.description`),
    };
  }

  function renderSwitch(kind: keyof typeof PREFERENCE_BY_KIND): ReactElement {
    const name = PREFERENCE_BY_KIND[kind];
    return (
      <SwitchRow
        {...describeKind(kind)}
        isOn={preferences[name]}
        isDisabled={isDisabled}
        onChange={isOn => savePreferences({ [name]: isOn })}
      />
    );
  }

  return (
    <Screen title={t('settings.notifications.title')}>
      <OfflineBanner />
      <NotificationPermissionBanner showsDenial />
      <SectionHeader title={t('settings.notifications.section')} />
      <ListGroup>
        {renderSwitch('pickup')}
        {renderSwitch('arrival')}
        {isStaff && renderSwitch('duty')}
        {renderSwitch('general')}
        <ListRow
          {...describeKind('alert')}
          badge={{ label: t('settings.notifications.alwaysOn') }}
        />
      </ListGroup>
      <Footnote text={t('settings.notifications.inboxHint')} />
      <LocationSection />
    </Screen>
  );
}
