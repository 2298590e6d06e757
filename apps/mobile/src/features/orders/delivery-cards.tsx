import type { Order, ShipAddress } from '@tackle/core';
import { Linking } from 'react-native';
import { useText } from '@/i18n';
import { Button } from '@/ui/button';
import { CopyButton } from '@/ui/copy-button';
import { ExternalLink } from '@/ui/icons';
import { Card, Column, Row } from '@/ui/layout';
import { ProofPhoto } from '@/ui/proof-photo';
import { Text } from '@/ui/text';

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
  if (!trackingNo || !shipProofUrl) return null;
  return (
    <Card title={t('orders.parcel')}>
      <Row gap={12}>
        <ProofPhoto url={shipProofUrl} label={t('orders.proof')} />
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
    </Card>
  );
}
