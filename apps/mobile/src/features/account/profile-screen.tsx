import { type Me, profileRequest } from '@tackle/core';
import { useDraftForm } from '@/data/drafts';
import { change } from '@/data/query-client';
import { PhotoField, uploadedUrls } from '@/features/photos/photo-field';
import { useText } from '@/i18n';
import { api } from '@/services';
import { Button } from '@/ui/button';
import { FormError, TextField } from '@/ui/form/fields';
import { RestoredNotice } from '@/ui/form/restored-notice';
import { Card } from '@/ui/layout';
import { goBack } from '@/ui/navigation';
import { Body, Screen } from '@/ui/screen';
import { toast } from '@/ui/toast';
import { ContactFields } from './contact-fields';
import { WithAccount } from './with-account';

function ProfileForm({ me }: { me: Me }) {
  const { t } = useText();
  const saved = {
    displayName: me.displayName,
    phone: me.phone ?? '',
    bio: me.bio,
    avatarUrl: me.avatarUrl ? [me.avatarUrl] : [],
    bannerUrl: me.bannerUrl ? [me.bannerUrl] : [],
  };
  const form = useDraftForm('profile', {
    schema: profileRequest,
    initial: saved,
    toRequest: ({ avatarUrl, bannerUrl, ...text }) => ({
      ...text,
      avatarUrl: uploadedUrls(avatarUrl)[0] ?? null,
      bannerUrl: uploadedUrls(bannerUrl)[0] ?? null,
    }),
  });
  const save = form.submit(async (profile) => {
    await change(api.accounts.update(profile));
    form.dropDraft();
    toast({ message: t('common.saved') });
    goBack('/me');
  });

  return (
    <Body>
      {form.wasRestored && <RestoredNotice onDiscard={form.startOver} />}
      <Card>
        <ContactFields form={form} />
        <TextField form={form} name="bio" label={t('account.bio')} multiline />
      </Card>
      <Card>
        <PhotoField form={form} name="avatarUrl" label={t('account.avatar')} purpose="profile" most={1} />
        <PhotoField form={form} name="bannerUrl" label={t('account.banner')} purpose="profile" most={1} />
      </Card>
      <FormError form={form} pointToFields />
      <Button kind="main" label={t('common.save')} onPress={save} />
    </Body>
  );
}

export function ProfileScreen() {
  return (
    <Screen title={useText().t('account.editProfile')} backTo="/me">
      <WithAccount>{(me) => <ProfileForm me={me} />}</WithAccount>
    </Screen>
  );
}
