export { EarningsScreen as default } from '@/features/money/earnings-screen';
