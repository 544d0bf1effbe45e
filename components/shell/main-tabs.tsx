import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, PinnedText } from '@/components/common/app-text';
import { Icon } from '@/components/common/icon';
import { Tappable } from '@/components/common/tappable';
import { TimerTabButton } from '@/components/timer/timer-tab-button';
import { color, radius, shadow, size, space } from '@/constants/tokens';

const SLOTS = [
  { route: 'index', label: 'Today', icon: 'today' },
  { route: 'projects', label: 'Projects', icon: 'library' },
  { route: 'timer', label: 'Timer', icon: 'stopwatch' },
  { route: 'statistics', label: 'Statistics', icon: 'stats-chart' },
  { route: 'settings', label: 'Settings', icon: 'settings' },
] as const;

export function MainTabs() {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => (
        <PinnedText>
          <MainTabBar {...props} />
        </PinnedText>
      )}
    />
  );
}

function MainTabBar({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
      <View role="tablist" style={styles.slots}>
        {SLOTS.map((slot) => (
          <MainTab
            key={slot.route}
            {...slot}
            current={state.routes[state.index]?.name === slot.route}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

type TabProps = (typeof SLOTS)[number] & Pick<BottomTabBarProps, 'navigation'> & { current: boolean };

/** Every navigation renders the bar, and changes two tabs at most. */
const MainTab = memo(function MainTab({ route, label, icon, current, navigation }: TabProps) {
  const textColor = current ? color.brandDark : color.secondary;
  return (
    <Tappable
      role="tab"
      aria-selected={current}
      onPress={() => navigation.navigate(route)}
      style={styles.slot}
    >
      {route === 'timer' ? (
        <TimerTabButton textColor={textColor} />
      ) : (
        <>
          <View style={[styles.pill, current && styles.currentPill]}>
            <Icon name={current ? icon : `${icon}-outline`} size={22} color={textColor} />
          </View>
          <AppText variant="tag" color={textColor} numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </AppText>
        </>
      )}
    </Tappable>
  );
});

const styles = StyleSheet.create({
  bar: {
    borderTopLeftRadius: radius.bar,
    borderTopRightRadius: radius.bar,
    backgroundColor: color.card,
    boxShadow: shadow.bar,
  },
  slots: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: size.form,
    alignSelf: 'center',
    paddingHorizontal: space.xs,
  },
  slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: space.xxs, paddingTop: space.sm },
  pill: {
    width: size.control,
    height: size.tabPill,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
  },
  currentPill: { backgroundColor: color.brandTint },
});
