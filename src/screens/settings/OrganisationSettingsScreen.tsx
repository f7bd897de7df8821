import type { OrganisationSettings } from '@kinlatch/domain/entities/organisation';
import Archive from 'lucide-react-native/icons/archive';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Flag from 'lucide-react-native/icons/flag';
import Globe from 'lucide-react-native/icons/globe';
import Hash from 'lucide-react-native/icons/hash';
import Lock from 'lucide-react-native/icons/lock';
import Timer from 'lucide-react-native/icons/timer';
import { type ReactElement, useState } from 'react';
import { Screen } from '../../components/layout/Screen';
import { ListGroup } from '../../components/lists/ListGroup';
import { ListRow } from '../../components/lists/ListRow';
import { SectionHeader } from '../../components/lists/SectionHeader';
import { IconTile } from '../../components/media/IconTile';
import { useConfirmation } from '../../components/sheets/ConfirmationProvider';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../i18n/use-translation';
import { useCountryOptions, useTimeZoneOptions } from '../onboarding/region-options';
import { ErrorBanner } from '../shared/ErrorBanner';
import { OfflineBanner } from '../shared/OfflineBanner';
import { Footnote } from './Footnote';
import { OptionRow, type OptionRowProps } from './OptionRow';
import { RetentionPreviewSheet } from './RetentionPreviewSheet';
import { listSettingOptions } from './setting-options';
import { useOrganisationEditor } from './useOrganisationEditor';
import { WindowExample } from './WindowExample';

export function OrganisationSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const requestConfirmation = useConfirmation();
  const { name: organisationName, timezone, countryCode, settings } = useSession().organisation;
  const timeZoneOptions = useTimeZoneOptions(countryCode);
  const countryOptions = useCountryOptions();
  const { saveChange, retryChange, error, getRowState } = useOrganisationEditor();
  const [previewedDays, setPreviewedDays] = useState<number | null>(null);

  function describeSetting(name: keyof OrganisationSettings): Omit<OptionRowProps<number>, 'icon'> {
    return {
      ...getRowState(name),
      title: t(`settings.organisation.${name}`),
      options: listSettingOptions(t, settings, name),
      value: settings[name],
      onChange: value => saveChange({ [name]: value }),
    };
  }

  async function changeTimeZone(nextTimezone: string): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('settings.organisation.timezoneConfirmation.title'),
      message: t('settings.organisation.timezoneConfirmation.message'),
      confirmLabel: t('settings.organisation.timezoneConfirmation.confirm'),
    });
    if (isConfirmed) {
      await saveChange({ timezone: nextTimezone });
    }
  }

  function saveRetention(retentionDays: number): Promise<void> {
    setPreviewedDays(null);
    return saveChange({ retentionDays });
  }

  return (
    <Screen
      title={t('settings.organisation.title')}
      subtitle={organisationName}
      footer={error && <ErrorBanner error={error} onRetry={retryChange} />}
    >
      <OfflineBanner />
      <SectionHeader title={t('settings.organisation.sections.checkIn')} />
      <ListGroup>
        <OptionRow {...describeSetting('checkInOpensMin')} icon={DoorOpen} />
        <OptionRow {...describeSetting('codeExpiryMin')} icon={Timer} />
        <ListRow
          leading={<IconTile icon={Hash} tone="neutral" size={36} />}
          title={t('settings.organisation.pinLength')}
          subtitle={t('settings.organisation.pinDigits')}
          badge={{ label: t('settings.organisation.fixed'), icon: Lock }}
        />
      </ListGroup>
      <WindowExample />
      <SectionHeader title={t('settings.organisation.sections.region')} />
      <ListGroup>
        <OptionRow
          {...getRowState('timezone')}
          icon={Globe}
          title={t('settings.organisation.timezone')}
          options={timeZoneOptions}
          value={timezone}
          onChange={changeTimeZone}
        />
        <OptionRow
          {...getRowState('countryCode')}
          icon={Flag}
          title={t('settings.organisation.countryCode')}
          options={countryOptions}
          value={countryCode}
          onChange={value => saveChange({ countryCode: value })}
        />
      </ListGroup>
      <Footnote text={t('settings.organisation.regionHint')} />
      <SectionHeader title={t('settings.organisation.sections.records')} />
      <ListGroup>
        <OptionRow
          {...describeSetting('retentionDays')}
          icon={Archive}
          onChange={dayCount =>
            dayCount < settings.retentionDays ? setPreviewedDays(dayCount) : saveRetention(dayCount)
          }
        />
      </ListGroup>
      <Footnote text={t('settings.organisation.retentionHint')} />
      {previewedDays !== null && (
        <RetentionPreviewSheet
          retentionDays={previewedDays}
          onConfirm={() => saveRetention(previewedDays)}
          onClose={() => setPreviewedDays(null)}
        />
      )}
    </Screen>
  );
}
