import { isPresent, removeDuplicates, sortByKey } from '@kinlatch/domain/lists';
import { normaliseText } from '@kinlatch/domain/text';
import { isTimeZone } from '@kinlatch/domain/time';
import {
  formatUtcOffset,
  getTimeZoneCity,
  listCountryTimeZones,
  listInhabitedTimeZones,
} from '@kinlatch/domain/time-zones';
import { useContext, useMemo } from 'react';
import type { Option } from '../../components/sheets/OptionSheet';
import { useServices } from '../../hooks/useServices';
import { SessionContext } from '../../hooks/useSession';
import en from '../../i18n/country-names/en.json';
import es from '../../i18n/country-names/es.json';
import { useTranslation } from '../../i18n/use-translation';
import { joinDetails } from '../../utils/join-details';

/** Unicode CLDR names of the countries that libphonenumber supports. Hermes has no Intl.DisplayNames. */
const COUNTRY_NAMES = { en, es };

export function useCountryOptions(): Option<string>[] {
  const { language } = useTranslation();
  return useMemo(
    () =>
      sortByKey(
        Object.entries(COUNTRY_NAMES[language]).map(([value, label]) => ({ value, label })),
        ({ label }) => normaliseText(label),
      ),
    [language],
  );
}

function toTimeZoneOption(timezone: string, now: number): Option<string> {
  // "North Dakota" for `America/North_Dakota/Center`, whose city alone says little.
  const region = timezone.split('/').slice(0, -1).pop()?.replace(/_/g, ' ');
  return {
    value: timezone,
    label: getTimeZoneCity(timezone),
    subtitle: joinDetails(region, formatUtcOffset(timezone, now)),
  };
}

/** Time zones by city. Those of `countryCode`, or else of the phone's country, come first. */
export function useTimeZoneOptions(countryCode?: string): Option<string>[] {
  const { clock, device } = useServices();
  const currentTimezone = useContext(SessionContext)?.organisation.timezone;
  return useMemo(() => {
    const localZones = listCountryTimeZones(countryCode ?? device.countryCode);
    // The phone's or the organisation's zone can be an alias that no country lists.
    const ownZones = [currentTimezone, device.timezone].filter(isPresent).filter(isTimeZone);
    return sortByKey(
      removeDuplicates([...ownZones, ...listInhabitedTimeZones()]).map(timezone =>
        toTimeZoneOption(timezone, clock.now()),
      ),
      ({ value, label }) => `${localZones.includes(value) ? 0 : 1}${label}`,
    );
  }, [clock, device, countryCode, currentTimezone]);
}
