import type { OrgEvent } from '@kinlatch/domain/entities/event';
import type { LucideIcon } from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/buttons/IconButton';
import { Touchable } from '../../components/buttons/Touchable';
import { Row } from '../../components/layout/Stack';
import { Card } from '../../components/lists/Card';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { Text } from '../../components/text/Text';
import { useTranslation } from '../../i18n/use-translation';
import { SIZES } from '../../themes/tokens';
import { CoverageBar } from './CoverageBar';
import type { BoardPage } from './useDutyBoard';
import { useDutyText } from './useDutyText';

interface EventPagerProps {
  page: BoardPage;
  onSelect: (eventId: string) => void;
}

export function EventPager({
  page: { events, event, duties },
  onSelect,
}: EventPagerProps): ReactElement {
  const { t } = useTranslation();
  const { formatStart } = useDutyText();
  const [isListOpen, setIsListOpen] = useState(false);
  const index = events.indexOf(event);
  const start = formatStart(event.startsAt);

  function renderArrow(
    icon: LucideIcon,
    label: string,
    target: OrgEvent | undefined,
  ): ReactElement {
    return (
      <IconButton
        variant="plain"
        color="text"
        icon={icon}
        label={label}
        isDisabled={!target}
        onPress={() => target && onSelect(target.id)}
      />
    );
  }

  return (
    <Card>
      <Row gap={0} style={styles.arrows}>
        {renderArrow(ChevronLeft, t('volunteers.board.previous'), events[index - 1])}
        <Touchable
          label={`${t('volunteers.board.chooseEvent')}, ${event.name}, ${start}`}
          style={styles.title}
          onPress={() => setIsListOpen(true)}
        >
          <Text variant="heading" align="center" maxFontSizeMultiplier={1.4}>
            {event.name}
          </Text>
          <Text variant="secondary" color="muted" align="center" maxFontSizeMultiplier={1.4}>
            {start}
          </Text>
        </Touchable>
        {renderArrow(ChevronRight, t('volunteers.board.next'), events[index + 1])}
      </Row>
      <CoverageBar duties={duties} />
      {isListOpen && (
        <OptionSheet
          title={t('volunteers.board.chooseEvent')}
          options={events.map(({ id, name, startsAt }) => ({
            value: id,
            label: name,
            subtitle: formatStart(startsAt),
          }))}
          value={event.id}
          onSelect={onSelect}
          onClose={() => setIsListOpen(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  arrows: { marginHorizontal: -10, marginVertical: -4 },
  title: { flex: 1, minHeight: SIZES.touchTarget, justifyContent: 'center' },
});
