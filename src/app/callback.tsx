export { CallbackScreen as default } from '@/components/account/callback-screen';
