import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { getFocusedRouteNameFromRoute, type Route } from '@react-navigation/native';
import { useContext, type ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/common/Icon';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { CompactTimerTray } from '@/components/timers/CompactTimerTray';
import { createStyles, radii, sizes, spacing } from '@/styles/theme';
import type { TabParamList } from './types';

type TabName = keyof TabParamList;

const TAB_ICONS = { Library: 'restaurant', Cookbooks: 'book', Cart: 'cart', Settings: 'settings' } as const;

interface TabButtonProps {
  name: TabName;
  isSelected: boolean;
  onPress: () => void;
}

function TabButton({ name, isSelected, onPress }: TabButtonProps): ReactNode {
  const styles = useStyles();
  const color = isSelected ? 'primary' : 'textMuted';
  return (
    <Touchable role="tab" accessibilityLabel={name} aria-selected={isSelected} onPress={onPress} style={styles.tab}>
      <View collapsable={false} style={[styles.iconPill, isSelected && styles.selectedIconPill]}>
        <Icon name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`} size={22} color={color} />
      </View>
      <Text
        variant="micro"
        font={isSelected ? 'bold' : 'medium'}
        color={color}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {name}
      </Text>
    </Touchable>
  );
}

export function FloatingTabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const bottomInset = Math.max(insets.bottom, spacing.md);
  const focusedTab = state.routes[state.index];
  const isOnRaisedSurface = focusedTab && getFocusedRouteNameFromRoute(focusedTab) === 'CookbookDetail';

  function selectTab(route: Route<string>): void {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={[styles.container, { paddingBottom: bottomInset }]}
    >
      <View style={[styles.insetMask, isOnRaisedSurface && styles.raisedMask, { height: bottomInset + radii.sheet }]} />
      <CompactTimerTray />
      <View role="tablist" style={styles.bar}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            name={route.name as TabName}
            isSelected={index === state.index}
            onPress={() => selectTab(route)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  insetMask: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.screenBackground },
  raisedMask: { backgroundColor: colors.surfaceRaised },
  bar: {
    height: sizes.tabBar,
    flexDirection: 'row',
    borderRadius: radii.sheet,
    backgroundColor: colors.tabBarBackground,
    boxShadow: shadows.floating,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: radii.sheet },
  iconPill: { width: 56, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radii.field },
  selectedIconPill: { backgroundColor: colors.primarySoft },
}));
