import { type Href, Link } from 'expo-router';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchProps extends Omit<PressableProps, 'style'> {
  /** Makes it a link, which on the web can be opened in a new tab. */
  href?: Href;
  style?: StyleProp<ViewStyle>;
}

// Link would flatten a `style` function, so the style passes through it under another name.
function Dimming({ look, ...props }: PressableProps & { look: StyleProp<ViewStyle> }) {
  return <Pressable {...props} style={({ pressed }) => [look, pressed && { opacity: 0.6 }]} />;
}

export function Touch({ href, style, ...props }: TouchProps) {
  if (!href || props.disabled) return <Dimming role="button" look={style} {...props} />;
  return (
    <Link href={href} asChild>
      <Dimming look={style} {...props} />
    </Link>
  );
}
