export { StorefrontScreen as default } from '@/features/storefront/storefront-screen';
