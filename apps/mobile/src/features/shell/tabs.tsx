import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs';
import { StyleSheet, View } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { CountBadge } from '@/ui/badge';
import { Row } from '@/ui/layout';
import { Icon, Text } from '@/ui/text';
import { radius, useColors, useIsWide } from '@/ui/theme';
import { Touch } from '@/ui/touch';
import { useDestinations } from './destinations';

// Already on for phones. Without it a browser only covers the other tabs, and the keyboard still walks through them.
enableScreens();

function TabBar({ state, insets }: BottomTabBarProps) {
  const colors = useColors();
  return (
    <Row
      gap={0}
      role="navigation"
      style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.line, paddingBottom: insets.bottom }]}
    >
      {useDestinations().map(({ href, icon, label, count }) => {
        const route = state.routes.find(({ name }) => name === (href.slice(1) || 'index'));
        const current = route === state.routes[state.index];
        const ink = current ? 'primary' : 'muted';
        return (
          <Touch
            key={href}
            aria-label={count > 0 ? `${label} (${count})` : label}
            aria-current={current ? 'page' : undefined}
            accessibilityState={{ selected: current }}
            // With its own params, so that Home comes back with its filters.
            href={{ pathname: href, params: { ...route?.params } }}
            style={styles.tab}
          >
            <View style={[styles.pill, current && { backgroundColor: colors.infoTint }]}>
              <Icon icon={icon} color={ink} size={22} />
              <View style={styles.count}>
                <CountBadge count={count} />
              </View>
            </View>
            <Text variant={current ? 'label' : 'caption'} color={ink} numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {label}
            </Text>
          </Touch>
        );
      })}
    </Row>
  );
}

export function MainTabs() {
  const isWide = useIsWide();
  const sceneStyle = { backgroundColor: useColors().ground };
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{ headerShown: false, sceneStyle }}
      tabBar={(bar) => !isWide && <TabBar {...bar} />}
    />
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', paddingTop: 6, paddingBottom: 4 },
  pill: { paddingHorizontal: 18, paddingVertical: 3, borderRadius: radius.round },
  count: { position: 'absolute', top: -3, right: 3 },
});
