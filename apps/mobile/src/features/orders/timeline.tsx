import type { MoveName, Order } from '@tackle/core';
import { StyleSheet, View } from 'react-native';
import { useText } from '@/i18n';
import { Card, Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';

const stepsAhead: Partial<Record<Order['state'], ('pay' | 'ship' | 'confirm')[]>> = {
  awaiting_payment: ['pay', 'ship', 'confirm'],
  paid: ['ship', 'confirm'],
  shipped: ['confirm'],
};

export function Timeline({ order }: { order: Order }) {
  const { t, dateTime } = useText();
  const colors = useColors();
  const steps: { move: MoveName; label: string; at?: number }[] = [
    ...order.timeline.map(({ move, createdAt }) => ({ move, label: t(`orders.event.${move}`), at: createdAt })),
    ...(stepsAhead[order.state] ?? []).map((move) => ({ move, label: t(`orders.ahead.${move}`) })),
  ];
  return (
    <Card title={t('orders.timeline')}>
      <View role="list">
        {steps.map(({ move, label, at }, index) => {
          const next = steps[index + 1];
          return (
            <Row key={move} role="listitem" gap={12} style={styles.step}>
              <View style={styles.rail}>
                {next && <View style={[styles.thread, { backgroundColor: next.at ? colors.primary : colors.line }]} />}
                <View
                  style={[
                    styles.dot,
                    {
                      borderColor: at ? colors.primary : colors.outline,
                      backgroundColor: at ? colors.primary : colors.surface,
                    },
                  ]}
                />
              </View>
              <Column gap={0} grow style={next && styles.spaced}>
                <Text variant={at ? 'strong' : 'body'} color={at ? 'text' : 'muted'}>
                  {label}
                </Text>
                {at !== undefined && (
                  <Text variant="caption" color="muted">
                    {dateTime(at)}
                  </Text>
                )}
              </Column>
            </Row>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'stretch' },
  rail: { width: 20, alignItems: 'center' },
  dot: { width: 12, height: 12, marginTop: 6, borderRadius: 6, borderWidth: 2 },
  thread: { position: 'absolute', top: 12, bottom: -12, width: 2 },
  spaced: { paddingBottom: 12 },
});
