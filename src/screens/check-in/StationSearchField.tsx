import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useToastDismissal } from '../../components/feedback/ToastProvider';
import { SearchField } from '../../components/inputs/SearchField';
import { useTranslation } from '../../i18n/use-translation';

/** In points at the default text size. */
const FULL_PLACEHOLDER_MIN_WIDTH = 340;

interface StationSearchFieldProps {
  query: string;
  onChange: (query: string) => void;
}

/** Above the keyboard, the last family's Undo would cover the next family's button. */
function ToastDismissal(): null {
  useToastDismissal();
  return null;
}

export function StationSearchField({ query, onChange }: StationSearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const length = width / fontScale < FULL_PLACEHOLDER_MIN_WIDTH ? 'short' : 'full';
  return (
    <>
      <SearchField
        placeholder={t(`checkIn.station.searchPlaceholder.${length}`)}
        value={query}
        onChangeText={onChange}
      />
      {query !== '' && <ToastDismissal />}
    </>
  );
}
