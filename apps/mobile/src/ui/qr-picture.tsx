import { formatExactBaht } from '@tackle/core';
import { type Ref, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useText } from '@/i18n';
import { savePicture } from '@/platform/save-picture';
import { Text } from './text';
import { GUTTER, lightColors, radius, useIsCramped } from './theme';
import { toast } from './toast';

const WIDEST_QR = 252;
// Scanners need a blank margin of four modules on each side.
const MARGIN_SHARE = 0.088;

interface QrPictureProps {
  ref: Ref<View>;
  payload: string;
  amountSatang: number;
  heading: string;
  subject: string;
  details: string[];
  warning: string;
}

/** Also the picture that is saved, so it is light in both themes and makes sense on its own in a photo library. */
export function QrPicture({ ref, payload, amountSatang, heading, subject, details, warning }: QrPictureProps) {
  const { t } = useText();
  const amount = formatExactBaht(amountSatang);
  const side = Math.min(WIDEST_QR, useWindowDimensions().width - 2 * (GUTTER + 1));
  const margin = Math.round(side * MARGIN_SHARE);
  return (
    <View style={styles.frame}>
      <View ref={ref} collapsable={false} style={styles.card}>
        <View style={styles.band}>
          <Text variant="strong" color="onBrand" centered>
            {heading}
          </Text>
        </View>
        <View role="img" aria-label={t('checkout.qrLabel', { amount })} style={[styles.qr, { padding: margin }]}>
          <QRCode value={payload} size={side - 2 * margin} ecl="M" />
        </View>
        <View style={styles.words}>
          <Text variant={useIsCramped() ? 'heading' : 'display'} centered style={styles.ink}>
            {amount}
          </Text>
          <Text variant="label" centered style={styles.ink}>
            {subject}
          </Text>
          {details.map((detail) => (
            <Text key={detail} variant="caption" centered selectable style={styles.muted}>
              {detail}
            </Text>
          ))}
          <Text variant="label" centered style={styles.warning}>
            {warning}
          </Text>
        </View>
      </View>
    </View>
  );
}

/** `picture` is the ref for a `QrPicture`. */
export function useQrSaving(fileName: string) {
  const { t } = useText();
  const picture = useRef<View>(null);
  async function saveQr() {
    const outcome = picture.current && (await savePicture(picture.current, fileName).catch(() => null));
    if (outcome !== 'shared')
      toast(outcome ? { message: t('checkout.qrSaved') } : { message: t('checkout.qrNotSaved'), failed: true });
  }
  return { picture, saveQr };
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
  qr: { alignSelf: 'center', marginBottom: -6 },
  words: { paddingHorizontal: 16, paddingBottom: 12 },
  ink: { color: lightColors.text },
  muted: { color: lightColors.muted },
  warning: { color: lightColors.danger, marginTop: 4 },
});
