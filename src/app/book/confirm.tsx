export { ConfirmScreen as default } from '@/components/booking/confirm-screen';
