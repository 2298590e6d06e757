import type { Order, ShipAddress } from '@tackle/core';
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { Linking } from 'react-native';
import { useText } from '@/i18n';
import { Button, IconButton } from '@/ui/button';
import { PhotoViewer } from '@/ui/gallery';
import { Copy, ExternalLink } from '@/ui/icons';
import { Card, Column, Row } from '@/ui/layout';
import { Picture } from '@/ui/picture';
import { Text } from '@/ui/text';
import { radius } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { Touch } from '@/ui/touch';

function CopyButton({ label, text }: { label: string; text: string }) {
  const { t } = useText();
  const copy = async () => (await setStringAsync(text)) && toast({ message: t('common.copied') });
  return <IconButton icon={Copy} color="primary" label={label} onPress={copy} />;
}

const labelOf = ({ name, phone, line1, line2, subdistrict, district, province, postcode }: ShipAddress) =>
  [[name, phone], [line1], [line2], [subdistrict, district, province, postcode]]
    .map((parts) => parts.filter(Boolean).join(' '))
    .filter(Boolean)
    .join('\n');

export function AddressCard({ order: { shipAddress, state } }: { order: Order }) {
  const { t } = useText();
  if (!shipAddress && state !== 'awaiting_payment') return null;
  return (
    <Card title={t('orders.address')} gap={4}>
      {shipAddress ? (
        <Row top>
          <Text selectable grow>
            {labelOf(shipAddress)}
          </Text>
          <CopyButton label={t('orders.copyAddress')} text={labelOf(shipAddress)} />
        </Row>
      ) : (
        <Text color="muted">{t('orders.addressHidden')}</Text>
      )}
    </Card>
  );
}

export function ShipmentCard({ order: { courier, trackingNo, trackingUrl, shipProofUrl } }: { order: Order }) {
  const { t } = useText();
  const [viewing, setViewing] = useState(false);
  if (!trackingNo || !shipProofUrl) return null;
  return (
    <Card title={t('orders.parcel')}>
      <Row gap={12}>
        <Touch aria-label={t('orders.proof')} onPress={() => setViewing(true)}>
          <Picture url={shipProofUrl} style={{ width: 72, height: 72, borderRadius: radius.control }} />
        </Touch>
        <Column gap={0} grow>
          <Text color="muted">{courier}</Text>
          <Text variant="strong" selectable>
            {trackingNo}
          </Text>
        </Column>
        <CopyButton label={t('orders.copyTracking')} text={trackingNo} />
      </Row>
      {trackingUrl && (
        <Button icon={ExternalLink} label={t('orders.track')} onPress={() => Linking.openURL(trackingUrl)} />
      )}
      {viewing && <PhotoViewer urls={[shipProofUrl]} onClose={() => setViewing(false)} />}
    </Card>
  );
}
