import { Text as NativeText, type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import type { IconType } from './icons';
import { type ColorName, fonts, useColors } from './theme';

// Thai stacks marks above and below the line, so no line height is under 1.5.
export const textStyles = StyleSheet.create({
  display: { fontFamily: fonts.strong, fontSize: 28, lineHeight: 42 },
  title: { fontFamily: fonts.strong, fontSize: 20, lineHeight: 31 },
  heading: { fontFamily: fonts.strong, fontSize: 17, lineHeight: 26 },
  strong: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 24 },
  label: { fontFamily: fonts.strong, fontSize: 13, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 20 },
});

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof textStyles;
  color?: ColorName;
  centered?: boolean;
  /** Takes the rest of a row, wrapping within it. */
  grow?: boolean;
}

export function Text({ variant = 'body', color = 'text', centered, grow, style, ...props }: TextProps) {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[textStyles[variant], { color: colors[color] }, centered && styles.centered, grow && styles.grow, style]}
    />
  );
}

export const Heading = (props: TextProps) => <Text role="heading" aria-level={2} variant="heading" {...props} />;

/** Decoration only: the control or the text beside it carries the meaning. */
export function Icon({
  icon: Shape,
  color = 'text',
  size = 20,
  filled,
}: {
  icon: IconType;
  color?: ColorName;
  size?: number;
  filled?: boolean;
}) {
  const ink = useColors()[color];
  return <Shape color={ink} fill={filled ? ink : 'none'} size={size} style={styles.icon} aria-hidden />;
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' }, grow: { flex: 1 }, icon: { flexShrink: 0 } });
