export { MeScreen as default } from '@/features/account/me-screen';
