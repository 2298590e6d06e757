import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { radius, type Tone, useColors } from './theme';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  return (
    <View style={[styles.badge, { backgroundColor: useColors()[`${tone}Tint`] }]}>
      <Text variant="label" color={tone}>
        {label}
      </Text>
    </View>
  );
}

export function CountBadge({ count = 0 }: { count?: number }) {
  const { accent } = useColors();
  if (count === 0) return null;
  return (
    <View style={[styles.count, { backgroundColor: accent }]}>
      <Text variant="label" color="onAccent" maxFontSizeMultiplier={1.3} style={styles.countText}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start', flexShrink: 1, paddingHorizontal: 8, paddingVertical: 2, borderRadius: 6 },
  count: { minWidth: 18, paddingHorizontal: 5, alignItems: 'center', borderRadius: radius.round },
  countText: { fontSize: 11, lineHeight: 18 },
});
