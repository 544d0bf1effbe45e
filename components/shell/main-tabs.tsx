import { Tabs, type BottomTabBarProps } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';

import { Copy, PinnedText } from '@/components/common/copy';
import { Glyph } from '@/components/common/glyph';
import { Tappable } from '@/components/common/tappable';
import { TimerKnob } from '@/components/timer/timer-knob';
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
          <Dock {...props} />
        </PinnedText>
      )}
    />
  );
}

function Dock({ state, navigation, insets }: BottomTabBarProps) {
  return (
    <View role="navigation" style={[styles.dock, { paddingBottom: Math.max(insets.bottom, space.sm) }]}>
      <View role="tablist" style={styles.slots}>
        {SLOTS.map(({ route, label, icon }) => {
          const current = state.routes[state.index]?.name === route;
          const ink = current ? color.brandDark : color.secondary;
          return (
            <Tappable
              key={route}
              role="tab"
              aria-selected={current}
              onPress={() => navigation.navigate(route)}
              style={styles.slot}
            >
              {route === 'timer' ? (
                <TimerKnob ink={ink} />
              ) : (
                <>
                  <View style={[styles.pill, current && styles.currentPill]}>
                    <Glyph name={current ? icon : `${icon}-outline`} size={22} color={ink} />
                  </View>
                  <Copy variant="tag" color={ink} numberOfLines={1} adjustsFontSizeToFit>
                    {label}
                  </Copy>
                </>
              )}
            </Tappable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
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
  slot: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2, paddingTop: space.sm },
  pill: { width: 48, height: 32, alignItems: 'center', justifyContent: 'center', borderRadius: radius.tile },
  currentPill: { backgroundColor: color.brandTint },
});
