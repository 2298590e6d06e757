export { PayoutSettingsScreen as default } from '@/features/money/payout-settings-screen';
