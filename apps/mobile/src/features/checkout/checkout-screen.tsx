import {
  DAY_MS,
  describeRefusal,
  formatBaht,
  formatExactBaht,
  isRefusal,
  type Listing,
  limits,
  type Me,
  MINUTE_MS,
  shipAddress,
} from '@tackle/core';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useDraftForm } from '@/data/drafts';
import { change } from '@/data/query-client';
import { reads } from '@/data/reads';
import { WithAccount } from '@/features/account/with-account';
import { ItemRow } from '@/features/listing/item-row';
import { Amounts } from '@/features/orders/amounts';
import { useText } from '@/i18n';
import { api } from '@/services';
import { Button } from '@/ui/button';
import { FormError } from '@/ui/form/fields';
import { ShieldCheck } from '@/ui/icons';
import { Card, Divider, Split } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Body, BottomBar, Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useIsWide } from '@/ui/theme';
import { AddressFields, addressValuesOf } from './address-fields';
import { HoursNotice } from './hours-notice';

const SHOWN_BY_LISTING = ['ITEM_RESERVED', 'PRICE_CHANGED', 'LISTING_CHANGED'] as const;

const totalOf = (listing: Listing) => listing.priceSatang + listing.shippingSatang;
const wordsOf = ({ title, description, category, brand, condition, photoUrls }: Listing) =>
  JSON.stringify([title, description, category, brand, condition, photoUrls]);

/** A new price is on this screen. Anything else has to be read on the listing, so Pay waits for that. */
function editSince(before: Listing, now: Listing) {
  if (wordsOf(before) !== wordsOf(now)) return 'LISTING_CHANGED';
  return totalOf(before) === totalOf(now) ? undefined : 'PRICE_CHANGED';
}

function obstacleTo({ sellerId, status, openOrderId }: Listing, me: Me) {
  if (sellerId === me.id) return 'OWN_LISTING';
  if (status === 'active' || openOrderId) return undefined;
  return status === 'reserved' ? 'ITEM_RESERVED' : 'ITEM_UNAVAILABLE';
}

function Checkout({ listing, me }: { listing: Listing; me: Me }) {
  const { t, language } = useText();
  const isWide = useIsWide();
  const totalSatang = totalOf(listing);
  const [firstSeen] = useState(listing);
  const edit = editSince(firstSeen, listing);
  const form = useDraftForm('address', { schema: shipAddress, initial: addressValuesOf(me) });

  const pay = form.submit(async (address) => {
    try {
      const order = await change(
        api.orders.create({
          listingId: listing.id,
          expectedTotalSatang: totalSatang,
          expectedVersion: listing.version,
          shipAddress: address,
        }),
      );
      form.dropDraft();
      router.replace(`/orders/${order.id}/pay`);
    } catch (error) {
      // The listing has been read again by now, and the notices below say the same.
      if (!SHOWN_BY_LISTING.some((code) => isRefusal(error, code))) throw error;
    }
  });

  const obstacle = obstacleTo(listing, me);
  const action = (
    <>
      {obstacle && <Notice tone="danger" text={describeRefusal(obstacle, language)} />}
      {!obstacle && edit && (
        <Notice tone="danger" text={describeRefusal(edit, language)}>
          {edit === 'LISTING_CHANGED' && (
            <Button label={t('checkout.reviewListing')} onPress={() => router.dismissTo(`/listings/${listing.id}`)} />
          )}
        </Notice>
      )}
      <FormError form={form} />
      <Button
        kind="main"
        label={t('checkout.pay', { amount: formatExactBaht(totalSatang) })}
        onPress={pay}
        disabled={obstacle !== undefined || edit === 'LISTING_CHANGED'}
      />
    </>
  );
  const summary = (
    <>
      <Card>
        <ItemRow item={listing}>
          <Text variant="caption" color="muted">
            {t(`listing.conditions.${listing.condition}`)} · {listing.seller.displayName}
          </Text>
        </ItemRow>
        <Divider />
        <Amounts itemSatang={listing.priceSatang} shippingSatang={listing.shippingSatang} />
      </Card>
      <HoursNotice />
      {totalSatang > limits.commonDailyTransferLimitSatang && (
        <Notice
          tone="warning"
          text={t('checkout.dailyLimit', { amount: formatBaht(limits.commonDailyTransferLimitSatang) })}
        />
      )}
    </>
  );
  const address = (
    <Card title={t('orders.address')}>
      <AddressFields form={form} />
    </Card>
  );
  const terms = (
    <Notice
      icon={ShieldCheck}
      text={t('checkout.terms', { minutes: limits.payWithinMs / MINUTE_MS, days: limits.confirmWithinMs / DAY_MS })}
    />
  );

  return isWide ? (
    <Body width="wide">
      <Split
        main={address}
        aside={
          <>
            {summary}
            {terms}
            {action}
          </>
        }
      />
    </Body>
  ) : (
    <>
      <Body>
        {summary}
        {address}
        {terms}
      </Body>
      <BottomBar>{action}</BottomBar>
    </>
  );
}

export function CheckoutScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const listing = useQuery(reads.listing(id));
  return (
    <Screen title={useText().t('checkout.title')} backTo={`/listings/${id}`} width="wide">
      <WithAccount>
        {(me) => <Loaded query={listing}>{(data) => <Checkout listing={data} me={me} />}</Loaded>}
      </WithAccount>
    </Screen>
  );
}
