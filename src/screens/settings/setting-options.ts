import type { OrganisationSettings } from '@kinlatch/domain/entities/organisation';
import { removeDuplicates, sortByKey } from '@kinlatch/domain/lists';
import type { Option } from '../../components/sheets/OptionSheet';
import type { Translate } from '../../i18n/use-translation';
import { formatDays, formatMinutes } from './format-duration';

interface SettingChoices {
  presets: number[];
  formatValue: (t: Translate, value: number) => string;
}

const CHOICES: Record<keyof OrganisationSettings, SettingChoices> = {
  checkInOpensMin: {
    presets: [0, 15, 30, 45, 60, 90, 120, 240],
    formatValue: (t, minuteCount) =>
      minuteCount === 0
        ? t('settings.organisation.atStart')
        : t('settings.organisation.beforeStart', { duration: formatMinutes(t, minuteCount) }),
  },
  codeExpiryMin: {
    presets: [15, 30, 60, 120, 240, 480, 720, 1440],
    formatValue: (t, minuteCount) =>
      t('settings.organisation.afterEnd', { duration: formatMinutes(t, minuteCount) }),
  },
  retentionDays: {
    presets: [30, 90, 180, 365, 730, 1095, 1825, 2555, 3650],
    formatValue: formatDays,
  },
};

/** The presets of a setting, with its current value if that is not one of them. */
export function listSettingOptions(
  t: Translate,
  settings: OrganisationSettings,
  name: keyof OrganisationSettings,
): Option<number>[] {
  const { presets, formatValue } = CHOICES[name];
  return sortByKey(removeDuplicates([...presets, settings[name]]), Number).map(value => ({
    value,
    label: formatValue(t, value),
  }));
}
