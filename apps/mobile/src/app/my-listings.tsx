export { MyListingsScreen as default } from '@/features/selling/my-listings-screen';
