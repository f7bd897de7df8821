import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from '../../i18n/use-translation';
import type { ColorName } from '../../themes/colors';
import { SIZES } from '../../themes/tokens';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';
import { Row, Stack } from './Stack';

export interface ScreenHeaderProps {
  title?: string;
  subtitle?: ReactNode;
  headerRight?: ReactNode;
  backIcon?: 'back' | 'close';
  /** The text colour on a coloured or dark screen. */
  headerColor?: ColorName;
}

export function useIsTabScreen(): boolean {
  return useContext(BottomTabBarHeightContext) !== undefined;
}

/** A large title on a tab, and a centred title with a back button on a pushed screen. */
export function ScreenHeader({
  title,
  subtitle,
  headerRight,
  backIcon = 'back',
  headerColor,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routeKey = useRoute().key;
  const isFirstRoute = useNavigationState(state => state.routes[0]?.key === routeKey);
  const isTabScreen = useIsTabScreen();
  const align = isTabScreen ? undefined : 'center';

  return (
    <Row gap={8} style={styles.header}>
      {!isTabScreen && (
        <View style={styles.side}>
          {!isFirstRoute && (
            <IconButton
              icon={backIcon === 'close' ? X : ChevronLeft}
              label={t(backIcon === 'close' ? 'common.close' : 'common.back')}
              variant={headerColor ? 'overlay' : 'neutral'}
              color={headerColor}
              onPress={() => navigation.goBack()}
            />
          )}
        </View>
      )}
      <Stack gap={0} align={align} isFlexible>
        {title !== undefined && (
          <Text
            role="heading"
            variant={isTabScreen ? 'display' : 'heading'}
            color={headerColor}
            align={align}
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {title}
          </Text>
        )}
        {typeof subtitle === 'string' ? (
          <Text
            variant="secondary"
            color={headerColor ?? 'muted'}
            align={align}
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {subtitle}
          </Text>
        ) : (
          subtitle
        )}
      </Stack>
      <Row gap={8} justify="flex-end" style={!isTabScreen && styles.side}>
        {headerRight}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: SIZES.compactButton },
  side: { minWidth: SIZES.compactButton },
});
