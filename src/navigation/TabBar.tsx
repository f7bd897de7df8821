import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Touchable } from '../components/buttons/Touchable';
import { Icon } from '../components/media/Icon';
import { Text } from '../components/text/Text';
import { useUnreadCount } from '../hooks/useUnreadCount';
import { useTranslation } from '../i18n/use-translation';
import { createThemedStyles } from '../themes/theme';
import { RADII, SIZES } from '../themes/tokens';
import { type TabLayout, type TabName, TABS } from './tab-layouts';

/** How far the middle button rises above the bar. */
const RISE = 24;

function TabLabel({ label, isSelected }: { label: string; isSelected: boolean }): ReactElement {
  return (
    <Text
      variant="caption"
      weight="semibold"
      color={isSelected ? 'primary' : 'muted'}
      numberOfLines={1}
      maxFontSizeMultiplier={1}
      align="center"
      style={useStyles().label}
    >
      {label}
    </Text>
  );
}

export function TabBar({
  state,
  navigation,
  insets,
  raisedButton,
}: BottomTabBarProps & Pick<TabLayout, 'raisedButton'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const unreadCount = useUnreadCount();

  const tabs = state.routes.map(({ key, name }, index) => {
    const { labelKey, icon } = TABS[name as TabName];
    const isSelected = index === state.index;
    const hasUnread = name === 'InboxTab' && unreadCount > 0;
    return (
      <Touchable
        key={key}
        role="tab"
        label={hasUnread ? t('common.tabs.inboxUnread', { count: unreadCount }) : t(labelKey)}
        aria-selected={isSelected}
        onPress={() => navigation.navigate(name)}
        style={styles.tab}
      >
        <View>
          <Icon icon={icon} size={24} color={isSelected ? 'primary' : 'muted'} />
          {hasUnread && <View style={styles.dot} />}
        </View>
        <TabLabel label={t(labelKey)} isSelected={isSelected} />
      </Touchable>
    );
  });

  return (
    <View style={[styles.container, { paddingBottom: Math.max(insets.bottom, 8) }]}>
      <View style={styles.surface} />
      <View role="tablist" style={styles.tabs}>
        {tabs.slice(0, tabs.length / 2)}
        <Touchable
          label={t(raisedButton.labelKey)}
          onPress={() => navigation.navigate(raisedButton.routeName)}
          style={styles.tab}
        >
          <View style={styles.ring}>
            <View style={styles.disc}>
              <Icon icon={raisedButton.icon} size={26} color="onPrimary" />
            </View>
          </View>
          <TabLabel label={t(raisedButton.labelKey)} isSelected={false} />
        </Touchable>
        {tabs.slice(tabs.length / 2)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The container includes the rise, because Android delivers no touch outside a parent's bounds.
  container: { marginTop: -RISE, pointerEvents: 'box-none' },
  surface: {
    position: 'absolute',
    top: RISE,
    right: 0,
    bottom: 0,
    left: 0,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tabs: {
    width: '100%',
    maxWidth: SIZES.maxContentWidth,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingHorizontal: 6,
    pointerEvents: 'box-none',
  },
  tab: { flex: 1, minHeight: 52, alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  label: { width: 84, maxWidth: 84 },
  ring: {
    padding: 2,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  disc: {
    width: 52,
    height: 52,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
  dot: {
    position: 'absolute',
    top: -1,
    right: 0,
    width: 10,
    height: 10,
    borderRadius: RADII.pill,
    backgroundColor: colors.dangerMark,
  },
}));
