export { PayScreen as default } from '@/features/checkout/pay-screen';
