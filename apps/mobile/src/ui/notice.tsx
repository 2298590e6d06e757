import type { ReactNode } from 'react';
import { CircleAlert, CircleCheck, type IconType, Info, TriangleAlert } from './icons';
import { Column, Row } from './layout';
import { Icon, Text } from './text';
import { radius, type Tone, useColors } from './theme';

const toneIcons = { neutral: Info, info: Info, success: CircleCheck, warning: TriangleAlert, danger: CircleAlert };

interface NoticeProps {
  text: string;
  tone?: Tone;
  icon?: IconType;
  children?: ReactNode;
}

export function Notice({ text, tone = 'info', icon = toneIcons[tone], children }: NoticeProps) {
  const backgroundColor = useColors()[`${tone}Tint`];
  return (
    <Column gap={8} style={{ backgroundColor, borderRadius: radius.control, padding: 12 }}>
      <Row top gap={10} role={tone === 'danger' ? 'alert' : undefined}>
        <Icon icon={icon} color={tone} />
        <Text variant="caption" color={tone} grow>
          {text}
        </Text>
      </Row>
      {children}
    </Column>
  );
}
