import { type Href, Link, type LinkProps, usePathname } from 'expo-router';
import type { Ref } from 'react';
import { Pressable, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { pressedBySpace } from '@/platform/space-key';
import { isTab } from './navigation';

export interface TouchProps extends Omit<PressableProps, 'style'> {
  /** Makes it a link, which on the web can be opened in a new tab. */
  href?: Href;
  ref?: Ref<View>;
  style?: StyleProp<ViewStyle>;
}

// Link would flatten a `style` function, so the style passes through it under another name.
function Dimming({ look, ...props }: PressableProps & { look: StyleProp<ViewStyle> }) {
  return (
    <Pressable {...props} {...pressedBySpace(props)} style={({ pressed }) => [look, pressed && { opacity: 0.6 }]} />
  );
}

/** From another screen it returns to the tabs that are already open, where a plain link would stack a second set. */
const TabLink = (link: LinkProps) => <Link {...link} dismissTo={!isTab(usePathname())} />;

export function Touch({ href, style, ...props }: TouchProps) {
  if (!href || props.disabled) return <Dimming role="button" look={style} {...props} />;
  const Anchor = isTab(href) ? TabLink : Link;
  return (
    <Anchor href={href} asChild>
      <Dimming look={style} {...props} />
    </Anchor>
  );
}
