import { normaliseText } from '@kinlatch/domain/text';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from '../../i18n/use-translation';
import { EmptyState } from '../feedback/EmptyState';
import { SearchField } from '../inputs/SearchField';
import { ListGroup } from '../lists/ListGroup';
import { ListRow } from '../lists/ListRow';
import { VirtualList } from '../lists/VirtualList';
import { Sheet } from './Sheet';

const MAX_OPTIONS_WITHOUT_SEARCH = 12;

export interface Option<Value> {
  value: Value;
  label: string;
  subtitle?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onSelect: (value: NoInfer<Value>) => void;
  onClose: () => void;
}

/** Chooses one option, then closes. A long list gets a search field. */
export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onSelect,
  onClose,
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');

  function renderOption(option: Option<Value>, index?: number): ReactElement {
    return (
      <ListRow
        key={index}
        title={option.label}
        subtitle={option.subtitle}
        leading={option.leading}
        selection={{ role: 'radio', isSelected: option.value === value }}
        onPress={() => {
          onClose();
          onSelect(option.value);
        }}
      />
    );
  }

  if (options.length <= MAX_OPTIONS_WITHOUT_SEARCH) {
    return (
      <Sheet title={title} onClose={onClose}>
        <ListGroup>{options.map(renderOption)}</ListGroup>
      </Sheet>
    );
  }
  const query = normaliseText(searchText);
  const matches = options
    .filter(({ label, subtitle = '' }) => normaliseText(`${label} ${subtitle}`).includes(query))
    .map(option => ({ ...option, id: String(option.value) }));
  return (
    <Sheet title={title} onClose={onClose} layout="fixed">
      <SearchField
        placeholder={t('common.search')}
        value={searchText}
        onChangeText={setSearchText}
      />
      <VirtualList
        items={matches}
        renderItem={renderOption}
        empty={
          <EmptyState
            illustration="search"
            title={t('common.noResults.title')}
            message={t('common.noResults.message')}
          />
        }
      />
    </Sheet>
  );
}
