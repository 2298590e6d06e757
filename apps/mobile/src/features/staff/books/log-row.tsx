import { formatExactBaht } from '@tackle/core';
import { useText } from '@/i18n';
import { Card, Column, Row, useCardStyle } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { Touch } from '@/ui/touch';

interface LogRowProps {
  title: string;
  detail: (string | null)[];
  amountSatang: number | null;
  at: number;
  href?: string;
}

/** A line of a table on a wide screen, and a card on a phone. */
export function LogRow({ title, detail, amountSatang, at, href }: LogRowProps) {
  const { dateTime } = useText();
  const isWide = useIsWide();
  const look = [useCardStyle(), { padding: 12 }];
  const time = (
    <Text variant="caption" color="muted" style={isWide && { width: 160 }}>
      {dateTime(at)}
    </Text>
  );
  const details = (
    <Text variant="caption" grow={isWide}>
      {detail.filter(Boolean).join(' · ')}
    </Text>
  );
  const content = (
    <Column gap={0}>
      <Row gap={16} top={!isWide}>
        {isWide && time}
        <Text variant="strong" color={href ? 'primary' : 'text'} grow={!isWide} style={isWide && { width: 280 }}>
          {title}
        </Text>
        {isWide && details}
        {amountSatang !== null && <Text variant="strong">{formatExactBaht(amountSatang)}</Text>}
      </Row>
      {!isWide && details}
      {!isWide && time}
    </Column>
  );
  return href ? (
    <Touch href={href} style={look}>
      {content}
    </Touch>
  ) : (
    <Card tabIndex={0} style={look}>
      {content}
    </Card>
  );
}
