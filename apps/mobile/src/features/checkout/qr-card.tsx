import { formatExactBaht, type Order, type Site } from '@tackle/core';
import type { Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useText } from '@/i18n';
import { Text } from '@/ui/text';
import { lightColors, radius } from '@/ui/theme';

const QR_SIZE = 208;

/** Also the picture that is saved, so it is light in both themes and makes sense on its own in a photo library. */
export function QrCard({ order, site, ref }: { order: Order; site: Site; ref: Ref<View> }) {
  const { t, dateTime } = useText();
  const amount = formatExactBaht(order.totalSatang);
  return (
    <View style={styles.frame}>
      <View ref={ref} collapsable={false} style={styles.card}>
        <View style={styles.band}>
          <Text variant="strong" color="onBrand" centered>
            {site.mode === 'test' ? t('checkout.testQr') : t('checkout.qrTitle')}
          </Text>
        </View>
        <View role="img" aria-label={t('checkout.qrLabel', { amount })} style={styles.qr}>
          <QRCode value={order.qrPayload} size={QR_SIZE} ecl="M" />
        </View>
        <View style={styles.words}>
          <Text variant="display" centered style={styles.ink}>
            {amount}
          </Text>
          <Text variant="label" centered style={styles.ink}>
            {order.title}
          </Text>
          <Text variant="caption" centered style={styles.muted}>
            {t('checkout.payee', { payee: [site.payeeName, site.payeeId].filter(Boolean).join(' ') })}
          </Text>
          <Text variant="caption" centered selectable style={styles.muted}>
            {t('orders.reference')} {order.payRef}
          </Text>
          <Text variant="caption" centered style={styles.muted}>
            {t('orders.payBy', { time: dateTime(order.expiresAt) })}
          </Text>
          <Text variant="label" centered style={styles.warning}>
            {t('checkout.payOnce')}
          </Text>
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: lightColors.line,
    overflow: 'hidden',
  },
  card: { backgroundColor: lightColors.surface },
  band: { backgroundColor: lightColors.brand, padding: 6 },
  // Scanners need a blank margin of four modules.
  qr: { alignSelf: 'center', padding: 22, marginBottom: -6 },
  words: { paddingHorizontal: 16, paddingBottom: 12 },
  ink: { color: lightColors.text },
  muted: { color: lightColors.muted },
  warning: { color: lightColors.danger, marginTop: 4 },
});
