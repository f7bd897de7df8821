import type { Duty } from '@kinlatch/domain/entities/volunteers';
import { groupByKey, removeDuplicates, sortByKey } from '@kinlatch/domain/lists';
import { type ReactElement, useMemo } from 'react';
import { Chip, ChipRow } from '../../components/inputs/Chip';
import { useTranslation } from '../../i18n/use-translation';

const MAX_TITLE_COUNT = 8;
const EXAMPLE_TITLES = ['roomLead', 'helper', 'checkInDesk', 'pickupDoor'] as const;

interface DutyTitleChipsProps {
  duties: readonly Duty[];
  value: string;
  onSelect: (title: string) => void;
}

/** The titles that the organisation uses most, followed by common examples. */
export function DutyTitleChips({ duties, value, onSelect }: DutyTitleChipsProps): ReactElement {
  const { t } = useTranslation();
  const titles = useMemo(() => {
    const dutiesByTitle = [...groupByKey(duties, ({ title }) => title)];
    return removeDuplicates([
      ...sortByKey(dutiesByTitle, ([, uses]) => -uses.length).map(([title]) => title),
      ...EXAMPLE_TITLES.map(name => t(`volunteers.duty.examples.${name}`)),
    ]).slice(0, MAX_TITLE_COUNT);
  }, [duties, t]);
  return (
    <ChipRow>
      {titles.map(title => (
        <Chip
          key={title}
          label={title}
          isSelected={title === value}
          onPress={() => onSelect(title)}
        />
      ))}
    </ChipRow>
  );
}
