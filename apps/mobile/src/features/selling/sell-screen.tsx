import type { ListingFields } from '@tackle/core';
import { getRandomBytes } from 'expo-crypto';
import { router } from 'expo-router';
import { useState } from 'react';
import { drafts } from '@/data/drafts';
import { change } from '@/data/query-client';
import { WithAccount } from '@/features/account/with-account';
import { NotificationBell } from '@/features/notifications/bell';
import { useText } from '@/i18n';
import { api } from '@/services';
import { Screen } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { ListingForm } from './listing-form';

const ATTEMPT = 'listing/attempt';

// Not `randomUUID`, which a browser withholds from a page served without TLS.
const newRequestId = () => getRandomBytes(12).join('-');

/** Pressing Publish again after a lost reply sends the same request id, so it cannot make a second listing. */
async function publish(fields: ListingFields) {
  const content = JSON.stringify(fields);
  const earlier = drafts.getState()[ATTEMPT];
  const requestId: string = earlier?.content === content ? earlier.requestId : newRequestId();
  drafts.setState({ [ATTEMPT]: { content, requestId } });
  await change(api.listings.create({ ...fields, requestId }));
  drafts.setState({ [ATTEMPT]: undefined });
}

export function SellScreen() {
  const { t } = useText();
  const [published, setPublished] = useState(0);
  function onSaved() {
    setPublished(published + 1);
    toast({ message: t('selling.published') });
    router.push('/my-listings');
  }
  return (
    <Screen title={t('selling.start')} actions={<NotificationBell />}>
      <WithAccount>{() => <ListingForm key={published} save={publish} onSaved={onSaved} />}</WithAccount>
    </Screen>
  );
}
