import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Heading, Text } from './text';
import { GUTTER, radius, useColors, useIsCramped, useIsWide } from './theme';

interface BoxProps extends ViewProps {
  gap?: number;
  grow?: boolean;
}

export const Column = ({ gap = 12, grow, style, ...props }: BoxProps) => (
  <View {...props} style={[{ gap }, grow && { flex: 1, minWidth: 0 }, style]} />
);

export const Row = ({ gap = 8, wrap, top, style, ...props }: BoxProps & { wrap?: boolean; top?: boolean }) => (
  <Column
    {...props}
    gap={gap}
    style={[{ flexDirection: 'row', alignItems: top ? 'flex-start' : 'center' }, wrap && { flexWrap: 'wrap' }, style]}
  />
);

export function useCardStyle() {
  const { surface, line } = useColors();
  return { backgroundColor: surface, borderColor: line, borderWidth: 1, borderRadius: radius.card, padding: GUTTER };
}

export function Card({ title, children, style, ...props }: BoxProps & { title?: string }) {
  return (
    <Column {...props} style={[useCardStyle(), style]}>
      {title ? <Heading>{title}</Heading> : null}
      {children}
    </Column>
  );
}

export const Divider = () => <View style={{ height: 1, backgroundColor: useColors().line }} />;

/** Two columns on a wide screen, and one above the other on a phone. */
export function Split({ main, aside }: { main: ReactNode; aside: ReactNode }) {
  const isWide = useIsWide();
  return (
    <Column gap={isWide ? 24 : 12} style={isWide && { flexDirection: 'row', alignItems: 'flex-start' }}>
      <Column grow={isWide}>{main}</Column>
      <Column style={isWide && { width: '42%' }}>{aside}</Column>
    </Column>
  );
}

export function Fact({ label, value, strong }: { label: string; value: string; strong?: boolean }) {
  const isCramped = useIsCramped();
  const Frame = isCramped ? Column : Row;
  return (
    <Frame gap={isCramped ? 0 : 16} style={{ alignItems: 'flex-start' }}>
      <Text
        variant={strong ? 'heading' : 'body'}
        color={strong ? 'text' : 'muted'}
        style={!isCramped && { maxWidth: '60%' }}
      >
        {label}
      </Text>
      <Text
        variant={strong ? 'heading' : 'body'}
        selectable
        style={isCramped ? { maxWidth: '100%' } : { flex: 1, textAlign: 'right' }}
      >
        {value}
      </Text>
    </Frame>
  );
}
