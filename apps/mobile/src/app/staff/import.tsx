export { ImportScreen as default } from '@/features/staff/statements/import-screen';
