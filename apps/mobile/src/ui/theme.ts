import { useEffect, useState } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native';
import { usePreferences } from '@/platform/preferences';

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export const lightColors = {
  brand: '#0B4F55',
  onBrand: '#FFFFFF',
  onBrandMuted: '#BFE0E0',
  brandRaised: '#1C666C',
  primary: '#0A636C',
  onPrimary: '#FFFFFF',
  accent: '#F5A03C',
  onAccent: '#2A1700',
  star: '#C9730A',
  ground: '#F2F6F5',
  surface: '#FFFFFF',
  text: '#11272A',
  muted: '#4C6366',
  line: '#DAE4E2',
  outline: '#788E90',
  scrim: 'rgba(5, 20, 22, 0.72)',
  neutral: '#3D5457',
  neutralTint: '#E4EBEA',
  info: '#0A565E',
  infoTint: '#DCF0F0',
  success: '#15603A',
  successTint: '#DDF2E4',
  warning: '#734200',
  warningTint: '#FDEED3',
  danger: '#A82A1E',
  dangerTint: '#FCE6E2',
};

export type ColorName = keyof typeof lightColors;

const darkColors: Record<ColorName, string> = {
  ...lightColors,
  brand: '#0D3338',
  brandRaised: '#1A4C52',
  primary: '#72D2DA',
  onPrimary: '#05262A',
  star: '#F5A03C',
  ground: '#091517',
  surface: '#132427',
  text: '#E9F2F1',
  muted: '#9FB5B6',
  line: '#263C3F',
  outline: '#668082',
  neutral: '#C3D3D3',
  neutralTint: '#22373A',
  info: '#97DFE5',
  infoTint: '#12393E',
  success: '#93DDAF',
  successTint: '#143626',
  warning: '#F7CC8B',
  warningTint: '#3B2A0E',
  danger: '#FFAFA4',
  dangerTint: '#43201C',
};

export const radius = { control: 10, card: 14, sheet: 20, round: 999 };
export const fonts = { regular: 'NotoSansThai_400Regular', strong: 'NotoSansThai_600SemiBold' };
export const TOUCH_SIZE = 44;
export const GUTTER = 16;
export const contentWidths = { narrow: 680, wide: 1160 };
const WIDE_FROM = 900;
const CRAMPED_BELOW = 280;

export function useColors(): Record<ColorName, string> {
  const appearance = usePreferences((preferences) => preferences.appearance);
  const system = useColorScheme();
  return (appearance === 'system' ? system : appearance) === 'dark' ? darkColors : lightColors;
}

export const useIsWide = (): boolean => useWindowDimensions().width >= WIDE_FROM;

/** A zoomed page, or large text on a small phone: what is usually side by side is stacked. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < CRAMPED_BELOW;
}

export function useReducedMotion(): boolean {
  const [reduced, setReduced] = useState(true);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setReduced);
  }, []);
  return reduced;
}
