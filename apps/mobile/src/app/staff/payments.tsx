export { PaymentsScreen as default } from '@/features/staff/payments-screen';
