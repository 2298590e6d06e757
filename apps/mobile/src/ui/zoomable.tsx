import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const MOST_ZOOM = 4;
const DOUBLE_TAP_ZOOM = 2.5;

/** Fills the screen. Pinch or double-tap to zoom, and drag to look around. */
export function Zoomable({ children }: { children: ReactNode }) {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  const inView = (offset: number, size: number) => {
    'worklet';
    const slack = (size * (scale.value - 1)) / 2;
    return clamp(offset, -slack, slack);
  };
  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange(({ scaleChange }) => {
      scale.value = clamp(scale.value * scaleChange, 1, MOST_ZOOM);
    }),
    Gesture.Pan().onChange(({ changeX, changeY }) => {
      x.value = inView(x.value + changeX, width);
      y.value = inView(y.value + changeY, height);
    }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd(() => {
        scale.value = withTiming(scale.value > 1 ? 1 : DOUBLE_TAP_ZOOM);
      }),
  );
  const moved = useAnimatedStyle(() => ({
    transform: [
      { translateX: inView(x.value, width) },
      { translateY: inView(y.value, height) },
      { scale: scale.value },
    ],
  }));

  return (
    <GestureHandlerRootView style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={gestures}>
        <Animated.View style={[StyleSheet.absoluteFill, moved]}>{children}</Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}
