import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import Utensils from 'lucide-react-native/icons/utensils';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  createThemedStyles,
  Icon,
  RADIUS,
  SPACING,
  Text,
  Touchable,
  type IconComponent,
} from '@/design';

interface Tab {
  routeName: string;
  label: string;
  icon: IconComponent;
}

const LEFT_TABS: Tab[] = [
  { routeName: 'index', label: 'Today', icon: Sun },
  { routeName: 'plan', label: 'Plan', icon: Utensils },
];
const RIGHT_TABS: Tab[] = [
  { routeName: 'coach', label: 'Coach', icon: MessageCircle },
  { routeName: 'progress', label: 'Progress', icon: ChartLine },
];

export function TabBar({
  state,
  navigation,
  insets,
  onPlusPress,
}: BottomTabBarProps & { onPlusPress: () => void }): ReactNode {
  const styles = useStyles();

  function renderTab({ routeName, label, icon }: Tab): ReactNode {
    const isSelected = state.routes[state.index]?.name === routeName;
    const color = isSelected ? 'primary' : 'textMuted';
    return (
      <Touchable
        key={routeName}
        role="tab"
        aria-selected={isSelected}
        accessibilityLabel={label}
        onPress={() => navigation.navigate(routeName)}
        style={styles.tab}
      >
        <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
          <Icon icon={icon} color={color} size={22} />
        </View>
        <Text variant="label" color={color} maxFontSizeMultiplier={1.3}>
          {label}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}>
      <View role="tablist" style={styles.tabGroup}>
        {LEFT_TABS.map(renderTab)}
      </View>
      <Touchable
        accessibilityLabel="Log something"
        onPress={onPlusPress}
        pressedScale={0.92}
        style={styles.plusButton}
      >
        <Icon icon={Plus} color="onPrimary" size={26} />
      </Touchable>
      <View role="tablist" style={styles.tabGroup}>
        {RIGHT_TABS.map(renderTab)}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.sm,
    backgroundColor: colors.surface,
    boxShadow: '0 -4px 16px rgba(6, 78, 89, 0.06)',
  },
  tabGroup: { flex: 1, flexDirection: 'row' },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xxs, paddingTop: SPACING.sm },
  indicator: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
    overflow: 'hidden',
  },
  selectedIndicator: { backgroundColor: colors.primarySoft },
  plusButton: {
    width: 54,
    height: 54,
    marginTop: -10,
    marginHorizontal: SPACING.sm,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
    boxShadow: '0 6px 14px rgba(10, 114, 128, 0.32)',
  },
}));
