import type { Href } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { create } from 'zustand';
import { CircleAlert, CircleCheck, type IconType } from './icons';
import { Icon, Text } from './text';
import { GUTTER, radius, useColors } from './theme';
import { Touch } from './touch';

interface Toast {
  message: string;
  failed?: boolean;
  icon?: IconType;
  href?: Href;
}

const SHOWN_MS = 4000;
const useToast = create<{ current?: Toast }>(() => ({}));

export const toast = (current: Toast): void => useToast.setState({ current });
export const dismissToast = (): void => useToast.setState({ current: undefined });

/** Floats under the top bar, clear of every bottom bar and main action. */
export function ToastHost() {
  const { current } = useToast();
  const colors = useColors();
  useEffect(() => {
    if (!current) return;
    AccessibilityInfo.announceForAccessibility(current.message);
    const timer = setTimeout(dismissToast, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [current]);

  return (
    <View role="status" style={styles.host}>
      {current && (
        <Touch href={current.href} onPress={dismissToast} style={[styles.toast, { backgroundColor: colors.text }]}>
          <Icon icon={current.icon ?? (current.failed ? CircleAlert : CircleCheck)} color="ground" />
          <Text color="ground" style={styles.message}>
            {current.message}
          </Text>
        </Touch>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  host: { position: 'absolute', top: 64, left: GUTTER, right: GUTTER, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 12,
    borderRadius: radius.control,
  },
  message: { flexShrink: 1 },
});
