export { RequestScreen as default } from '@/components/booking/request-screen';
