import { languages, type Me } from '@tackle/core';
import { Fragment } from 'react';
import { signOut, useStaffCounts } from '@/data/account';
import { PAYOUT_SETTINGS, PayoutPrompt } from '@/features/money/payout-prompt';
import { NotificationBell } from '@/features/notifications/bell';
import { PersonSummary } from '@/features/storefront/person-summary';
import { useText } from '@/i18n';
import { appearances, usePreferences } from '@/platform/preferences';
import { CountBadge } from '@/ui/badge';
import { ChipGroup } from '@/ui/choices';
import { ConfirmButton } from '@/ui/confirm-button';
import { FieldFrame } from '@/ui/form/fields';
import { ChevronRight, HandCoins, Landmark, LogOut, Pencil, Store, Tag, Wallet } from '@/ui/icons';
import { Card, Divider } from '@/ui/layout';
import { Body, Screen } from '@/ui/screen';
import { Icon, Text } from '@/ui/text';
import { Touch } from '@/ui/touch';
import { WithAccount } from './with-account';

function Menu({ me }: { me: Me }) {
  const { t } = useText();
  const staffLink = {
    href: '/staff/payments',
    icon: Landmark,
    label: t('staff.title'),
    count: useStaffCounts().total,
  };
  const links = [
    ...(me.role === 'admin' ? [staffLink] : []),
    { href: '/my-listings', icon: Tag, label: t('selling.myListings'), count: 0 },
    { href: '/earnings', icon: HandCoins, label: t('money.earnings'), count: 0 },
    { href: PAYOUT_SETTINGS, icon: Wallet, label: t('money.settings'), count: 0 },
    { href: `/users/${me.id}`, icon: Store, label: t('account.myStorefront'), count: 0 },
    { href: '/profile', icon: Pencil, label: t('account.editProfile'), count: 0 },
  ];
  return (
    <Card gap={0} style={{ paddingVertical: 0 }}>
      {links.map(({ href, icon, label, count }, index) => (
        <Fragment key={href}>
          {index > 0 && <Divider />}
          <Touch href={href} style={{ minHeight: 54, flexDirection: 'row', alignItems: 'center', gap: 12 }}>
            <Icon icon={icon} color="primary" />
            <Text grow>{label}</Text>
            <CountBadge count={count} />
            <Icon icon={ChevronRight} color="muted" />
          </Touch>
        </Fragment>
      ))}
    </Card>
  );
}

function Settings() {
  const { t, language } = useText();
  const { appearance } = usePreferences();
  return (
    <Card>
      <FieldFrame label={t('account.language')}>
        <ChipGroup
          label={t('account.language')}
          options={languages.map((value) => ({ value, label: t(`common.language.${value}`) }))}
          value={language}
          onChange={(chosen) => usePreferences.setState({ language: chosen })}
        />
      </FieldFrame>
      <FieldFrame label={t('account.appearance')}>
        <ChipGroup
          label={t('account.appearance')}
          options={appearances.map((value) => ({ value, label: t(`account.appearances.${value}`) }))}
          value={appearance}
          onChange={(chosen) => usePreferences.setState({ appearance: chosen })}
        />
      </FieldFrame>
    </Card>
  );
}

export function MeScreen() {
  const { t } = useText();
  const question = {
    title: t('account.signOutQuestion'),
    consequence: t('account.signOutConsequence'),
    confirmLabel: t('account.signOut'),
    destructive: true,
    onConfirm: signOut,
  };
  return (
    <Screen title={t('nav.me')} actions={<NotificationBell />}>
      <WithAccount>
        {(me) => (
          <Body>
            <Card>
              <PersonSummary person={me} large />
            </Card>
            <PayoutPrompt />
            <Menu me={me} />
            <Settings />
            <ConfirmButton icon={LogOut} label={t('account.signOut')} question={question} />
          </Body>
        )}
      </WithAccount>
    </Screen>
  );
}
