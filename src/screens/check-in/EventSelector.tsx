import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Touchable } from '../../components/buttons/Touchable';
import { Icon } from '../../components/media/Icon';
import { Sheet } from '../../components/sheets/Sheet';
import { Text } from '../../components/text/Text';
import { useTranslation } from '../../i18n/use-translation';
import { SIZES } from '../../themes/tokens';
import { EventOptions, type EventOptionsProps } from './EventOptions';
import { useEventText } from './useEventText';

/** The station's subtitle, which opens today's events. */
export function EventSelector({ onSelect, ...options }: EventOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { getEventLabel } = useEventText();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('checkIn.station.chooseEvent');
  const eventLabel = options.selectedEvent && getEventLabel(options.selectedEvent);
  return (
    <>
      <Touchable
        label={eventLabel ? t('checkIn.station.changeEvent', { event: eventLabel }) : title}
        onPress={() => setIsOpen(true)}
        style={styles.button}
      >
        <Text
          variant="secondary"
          weight="semibold"
          color="primary"
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.label}
        >
          {eventLabel ?? title}
        </Text>
        <Icon icon={ChevronDown} color="primary" size={16} />
      </Touchable>
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <EventOptions
            {...options}
            onSelect={eventId => {
              setIsOpen(false);
              onSelect(eventId);
            }}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    marginVertical: -14,
    paddingVertical: 14,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 4,
  },
  label: { flexShrink: 1 },
});
