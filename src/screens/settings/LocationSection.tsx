import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { Banner } from '../../components/feedback/Banner';
import { SwitchRow } from '../../components/inputs/SwitchRow';
import { ListGroup } from '../../components/lists/ListGroup';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { IconTile } from '../../components/media/IconTile';
import { useConfirmation } from '../../components/sheets/ConfirmationProvider';
import { usePermission } from '../../hooks/usePermission';
import { useTranslation } from '../../i18n/use-translation';
import { Footnote } from './Footnote';
import { usePreferenceEditor } from './usePreferenceEditor';

export function LocationSection(): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { status, requestPermission, openSettings } = usePermission('location');
  const { preferences, isDisabled, savePreferences } = usePreferenceEditor();
  const isBlocked = status === 'denied' || status === 'unavailable';

  async function obtainPermission(): Promise<boolean> {
    if (status === 'granted') {
      return true;
    }
    const isConfirmed = await requestConfirmation({
      title: t('settings.location.requestTitle'),
      message: t('settings.location.requestMessage'),
      confirmLabel: t('settings.location.requestConfirm'),
    });
    return isConfirmed && (await requestPermission()) === 'granted';
  }

  return (
    <>
      <SectionHeader title={t('settings.location.section')} />
      {isBlocked && (
        <Banner
          tone="warning"
          icon={MapPinOff}
          title={t('settings.location.deniedTitle')}
          message={t('settings.location.deniedMessage')}
          actions={[{ label: t('common.openSettings'), onPress: openSettings }]}
        />
      )}
      <ListGroup>
        <SwitchRow
          leading={<IconTile icon={Navigation} size={36} />}
          title={t('settings.location.title')}
          subtitle={t('settings.location.description')}
          isOn={preferences.usesGeofence && status === 'granted'}
          isDisabled={isDisabled || isBlocked}
          onChange={async isOn =>
            savePreferences({ usesGeofence: isOn && (await obtainPermission()) })
          }
        />
      </ListGroup>
      <Footnote text={t('settings.location.privacy')} />
    </>
  );
}
